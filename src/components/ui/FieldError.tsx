import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { tones } from '@/theme/colors';
import { spacing } from '@/theme/layout';

/** The validation message under a form control. Renders nothing without a message. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View role="alert" style={styles.row}>
      <WarningCircleIcon size={17} color={tones.red.graphic} weight="fill" />
      <Text variant="caption" color="red" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
