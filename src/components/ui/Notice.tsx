import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import type { IconComponent } from '@/components/ui/iconComponent';
import { joinLabels } from '@/components/ui/joinLabels';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { tones } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const VARIANTS = {
  info: { tone: 'accent', icon: InfoIcon },
  success: { tone: 'green', icon: CheckCircleIcon },
  offline: { tone: 'grey', icon: CloudSlashIcon },
  warning: { tone: 'amber', icon: WarningCircleIcon },
  error: { tone: 'red', icon: WarningIcon },
} as const;

interface NoticeProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  title?: string;
  icon?: IconComponent;
  action?: Action;
}

export function Notice({ message, variant = 'info', title, icon, action }: NoticeProps) {
  const { tone } = VARIANTS[variant];
  const Icon = icon ?? VARIANTS[variant].icon;
  const isError = variant === 'error';
  useAnnouncement(isError ? joinLabels(title, message) : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon size={20} color={tones[tone].graphic} weight="fill" />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="smallStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'small' : 'label'} color={tone}>
          {message}
        </Text>
        {action && <Button {...action} variant="link" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  content: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
});
