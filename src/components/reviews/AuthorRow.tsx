import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HairType } from '@/api/schema';
import { Text } from '@/components/ui/Text';
import { formatHairType, reviewCardCopy as copy } from '@/copy/reviews';
import { spacing } from '@/theme/layout';

import { AuthorAvatar } from './AuthorAvatar';

interface AuthorRowProps {
  name: string;
  hairType: HairType | null;
  hasSimilarHair?: boolean;
  trailing?: ReactNode;
}

export function AuthorRow({ name, hairType, hasSimilarHair = false, trailing }: AuthorRowProps) {
  return (
    <View style={styles.row}>
      <AuthorAvatar hairType={hairType} />
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={1}>
          {name}
        </Text>
        {hairType && (
          <View style={styles.hairType}>
            <Text variant="caption" color="secondary">
              {formatHairType(hairType)}
            </Text>
            {hasSimilarHair && (
              <Text variant="captionStrong" color="accent">
                {copy.similarHair}
              </Text>
            )}
          </View>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  hairType: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // The touch target overhangs the row, so that its icon aligns with the card's padding.
  trailing: { margin: -spacing.sm },
});
