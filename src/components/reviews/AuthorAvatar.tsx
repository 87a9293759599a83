import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { HairType } from '@/api/schema';
import { Strand } from '@/components/art/Strand';
import { STRAND_SHAPES } from '@/components/art/strandGeometry';
import { IconCircle } from '@/components/ui/IconCircle';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';

const AVATAR_SIZE = 40;

/** Shows the middle of a strand in the author's curl pattern, if they share it. */
export function AuthorAvatar({ hairType }: { hairType?: HairType | null }) {
  if (!hairType) return <IconCircle icon={UserIcon} tone="grey" size={AVATAR_SIZE} />;
  return (
    <View aria-hidden style={styles.avatar}>
      <Svg width={AVATAR_SIZE} height={AVATAR_SIZE} viewBox="0 0 56 56">
        <Strand
          shape={STRAND_SHAPES[hairType.curlPattern]}
          x={14}
          y={-18}
          width={28}
          height={92}
          stroke={colors.link}
          strokeWidth={2.2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.capsule, backgroundColor: colors.accentTint, overflow: 'hidden' },
});
