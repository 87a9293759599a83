import { StyleSheet, View } from 'react-native';

import { TEMPLATE_ICONS } from '@/components/routine/templateIcons';
import { OptionCard } from '@/components/ui/OptionCard';
import { newRoutineCopy, templateCopy } from '@/copy/newRoutine';
import { TEMPLATE_IDS, type TemplateId } from '@/domain/routines/templates';
import { spacing } from '@/theme/layout';

interface TemplateGridProps {
  value: TemplateId;
  onChange: (templateId: TemplateId) => void;
}

export function TemplateGrid({ value, onChange }: TemplateGridProps) {
  return (
    <View role="radiogroup" aria-label={newRoutineCopy.title} style={styles.grid}>
      {TEMPLATE_IDS.map((templateId) => (
        <OptionCard
          key={templateId}
          layout="tile"
          icon={TEMPLATE_ICONS[templateId]}
          title={templateCopy[templateId].title}
          hint={templateCopy[templateId].hint}
          selected={templateId === value}
          onPress={() => onChange(templateId)}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { minWidth: '40%' },
});
