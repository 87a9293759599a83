import { FlaskIcon } from 'phosphor-react-native/src/icons/Flask';
import { ListDashesIcon } from 'phosphor-react-native/src/icons/ListDashes';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { StyleSheet, View } from 'react-native';

import type { UnscoredReason } from '@/api/schema';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import type { IconComponent } from '@/components/ui/iconComponent';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { catalogCopy, unscoredReasonLabels } from '@/copy/catalog';
import { unscoredMessages } from '@/copy/score';
import { spacing } from '@/theme/layout';

export const UNSCORED_REASON_ICONS: Record<UnscoredReason, IconComponent> = {
  'ingredients-unknown': QuestionIcon,
  'incomplete-label': ListDashesIcon,
  'chemical-treatment': FlaskIcon,
};

export function UnscoredCard({ reason, action }: { reason: UnscoredReason; action?: Action }) {
  // A better label gives a chemical treatment no score either, so `action` is hidden.
  const isTreatment = reason === 'chemical-treatment';
  return (
    <Card>
      <View style={styles.heading}>
        <IconCircle
          icon={UNSCORED_REASON_ICONS[reason]}
          tone={isTreatment ? 'amber' : 'accent'}
          size={52}
        />
        <View style={styles.title}>
          <Text variant="overline" color="secondary">
            {catalogCopy.noScore}
          </Text>
          <Title variant="section">{unscoredReasonLabels[reason]}</Title>
        </View>
      </View>
      <Text variant="small" color="secondary">
        {unscoredMessages[reason]}
      </Text>
      {action && !isTreatment && <Button {...action} compact />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, gap: spacing.xxs },
});
