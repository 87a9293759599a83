import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { compareCopy } from '@/copy/compare';
import { useCompareSet } from '@/store/compareSet';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { useCompareActions } from './useCompareActions';

const BADGE_SIZE = 18;

/** A header button that counts the compared products and opens Compare. Hidden without any. */
export function CompareIndicator() {
  const { openCompare } = useCompareActions();
  const productCount = useCompareSet().length;
  if (productCount === 0) return null;

  return (
    <View>
      <IconButton
        icon={ColumnsIcon}
        aria-label={compareCopy.formatOpen(productCount)}
        onPress={openCompare}
      />
      <View aria-hidden style={styles.badge}>
        <Text variant="micro" color="onDark" allowFontScaling={false}>
          {productCount}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xxs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accentFill,
    pointerEvents: 'none',
  },
});
