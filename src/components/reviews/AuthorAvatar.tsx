import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { StyleSheet, View } from 'react-native';

import type { HairType } from '@/api/schema';
import { CurlPatternArt } from '@/components/art/CurlPatternArt';
import { IconCircle } from '@/components/ui/IconCircle';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';

const AVATAR_SIZE = 40;
/** Larger than the avatar, so that the strands run off its edge. */
const ART_SIZE = 46;

/** Shows the author's curl pattern if they share it. */
export function AuthorAvatar({ hairType }: { hairType?: HairType | null }) {
  if (!hairType) return <IconCircle icon={UserIcon} tone="grey" size={AVATAR_SIZE} />;
  return (
    <View style={styles.avatar}>
      <View style={styles.art}>
        <CurlPatternArt pattern={hairType.curlPattern} size={ART_SIZE} color={colors.link} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  art: { margin: (AVATAR_SIZE - ART_SIZE) / 2 },
});
