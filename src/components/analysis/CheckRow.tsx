import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { QuestionMarkIcon } from 'phosphor-react-native/src/icons/QuestionMark';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClaimStatus } from '@/api/schema';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/layout';

const STATUS_BADGES: Record<ClaimStatus, Pick<BadgeProps, 'tone' | 'icon'>> = {
  supported: { tone: 'green', icon: CheckIcon },
  'partly-supported': { tone: 'amber', icon: CircleHalfIcon },
  unsupported: { tone: 'red', icon: XIcon },
  unverifiable: { tone: 'grey', icon: QuestionMarkIcon },
};

interface CheckRowProps {
  title: ReactNode;
  status: ClaimStatus;
  statusLabel: string;
  evidence: string;
}

/** A claim or a goal, with what the ingredient list says about it. */
export function CheckRow({ title, status, statusLabel, evidence }: CheckRowProps) {
  return (
    <View accessible style={styles.container}>
      <View style={styles.heading}>
        {title}
        <Badge {...STATUS_BADGES[status]} label={statusLabel} />
      </View>
      <Text variant="caption" color="secondary">
        {evidence}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
