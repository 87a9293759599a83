import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { progressEntryCopy } from '@/copy/progressEntry';
import { spacing } from '@/theme/layout';

/** Overlays the corner of a private photo. */
export function PrivacyBadge() {
  return (
    <View style={styles.corner}>
      <Badge tone="onDark" icon={LockSimpleIcon} label={progressEntryCopy.onlyYou} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: spacing.md, bottom: spacing.md, pointerEvents: 'none' },
});
