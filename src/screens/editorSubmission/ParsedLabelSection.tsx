import { StyleSheet, View } from 'react-native';

import type { LabelAnalysis, LabelItem } from '@/api/schema';
import { PanelPhoto } from '@/components/submissions/PanelPhoto';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { unscoredReasonLabels } from '@/copy/catalog';
import { editorSubmissionCopy as copy } from '@/copy/editor';
import { getPrintedName } from '@/copy/ingredientNames';
import { ingredientsCopy } from '@/copy/ingredients';
import { spacing } from '@/theme/layout';

interface ParsedLabelSectionProps {
  label: LabelAnalysis;
  photoId: string | null;
}

/** The parsed list in two columns under its photo, so that both fit on one screen. */
export function ParsedLabelSection({ label, photoId }: ParsedLabelSectionProps) {
  const { ingredients, mayContain, unscoredReason } = label;

  return (
    <>
      <SectionHeader
        title={copy.labelTitle}
        detail={ingredientsCopy.formatTotal(ingredients.length)}
      />
      {unscoredReason && (
        <Notice
          variant="warning"
          title={unscoredReasonLabels[unscoredReason]}
          message={copy.unscored}
        />
      )}
      <Card>
        <PanelPhoto photoId={photoId} />
        <View style={styles.grid}>
          {ingredients.map((item, index) => (
            <ParsedItem key={index} item={item} marker={String(index + 1)} />
          ))}
        </View>
        {mayContain.length > 0 && (
          <>
            <SectionHeader variant="overline" title={ingredientsCopy.mayContain} />
            <View style={styles.grid}>
              {mayContain.map((item, index) => (
                <ParsedItem key={index} item={item} marker="±" />
              ))}
            </View>
          </>
        )}
      </Card>
    </>
  );
}

function ParsedItem({ item, marker }: { item: LabelItem; marker: string }) {
  const warning = getWarning(item);
  return (
    <View accessible style={styles.item}>
      <Text variant="caption" color="secondary" style={styles.marker}>
        {marker}
      </Text>
      <View style={styles.name}>
        <Text variant="captionStrong" color={warning ? 'amber' : 'primary'}>
          {getPrintedName(item)}
        </Text>
        {warning !== null && (
          <Text variant="caption" color="amber">
            {warning}
          </Text>
        )}
      </View>
    </View>
  );
}

function getWarning({ matchKind, inciName }: LabelItem): string | null {
  if (matchKind === 'unknown') return ingredientsCopy.notRecognized;
  return matchKind === 'misspelling' && inciName ? ingredientsCopy.formatReadAs(inciName) : null;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // On a narrow phone, two columns would break long names.
  item: { flexGrow: 1, flexBasis: '45%', minWidth: 140, flexDirection: 'row' },
  marker: { minWidth: 22 },
  name: { flex: 1 },
});
