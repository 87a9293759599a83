import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelItem, LabelPreview } from '@/api/schema';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Card } from '@/components/ui/Card';
import { joinLabels } from '@/components/ui/joinLabels';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { getPrintedName } from '@/copy/ingredientNames';
import { labelPreviewCopy as copy } from '@/copy/labels';
import { tones } from '@/theme/colors';

/** The names in label order, with the doubtful ones marked. Memoized: the parent renders per key. */
export const LabelPreviewCard = memo(function LabelPreviewCard(props: { preview: LabelPreview }) {
  const { ingredients, mayContain, doubtfulNames } = props.preview;
  const doubtfulNameSet = new Set(doubtfulNames.map(({ name }) => name));
  const hasUnknownName = [...ingredients, ...mayContain].some(isUnknown);

  const renderNames = (items: LabelItem[]) => (
    <BadgeRow>
      {items.map((item, index) => (
        <Badge
          key={index}
          accessible
          label={getPrintedName(item)}
          {...(doubtfulNameSet.has(item.name) && getMarkerProps(item))}
        />
      ))}
    </BadgeRow>
  );

  return (
    <Card>
      <SectionHeader
        variant="overline"
        title={copy.title}
        detail={copy.formatTotal(ingredients.length)}
      />
      {renderNames(ingredients)}
      {mayContain.length > 0 && (
        <>
          <SectionHeader variant="overline" title={copy.mayContain} />
          {renderNames(mayContain)}
        </>
      )}
      {hasUnknownName && (
        <Text variant="caption" color="secondary">
          {copy.unknownHint}
        </Text>
      )}
      {doubtfulNames.length === 0 && (
        <View style={styles.confirmation}>
          <CheckIcon size={14} color={tones.green.text} weight="bold" />
          <Text variant="captionStrong" color="green">
            {copy.allRecognized}
          </Text>
        </View>
      )}
    </Card>
  );
});

function isUnknown({ matchKind }: LabelItem): boolean {
  return matchKind === 'unknown';
}

function getMarkerProps(item: LabelItem): Partial<BadgeProps> {
  const [icon, description] = isUnknown(item)
    ? [QuestionIcon, copy.notRecognized]
    : [PencilSimpleIcon, copy.possiblyMisspelled];
  return { tone: 'amber', icon, 'aria-label': joinLabels(item.name, description) };
}

const styles = StyleSheet.create({
  confirmation: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
