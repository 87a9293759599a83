import { StyleSheet, View } from 'react-native';

import type { LabelAnalysis, LabelItem } from '@/api/schema';
import { PanelPhoto } from '@/components/submissions/PanelPhoto';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { unscoredReasonLabels } from '@/copy/catalog';
import { editorSubmissionCopy as copy } from '@/copy/editor';
import { getPrintedName } from '@/copy/ingredientNames';
import { ingredientsCopy } from '@/copy/ingredients';
import { spacing } from '@/theme/layout';

/** Matches a word that is wider than one of two columns. */
const LONG_WORD_PATTERN = /\w{17}/;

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
  const isFullWidth = useIsNarrow() || LONG_WORD_PATTERN.test(item.name);
  return (
    <View accessible style={[styles.item, isFullWidth && styles.fullWidth]}>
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
  item: { flexGrow: 1, flexBasis: '45%', flexDirection: 'row' },
  fullWidth: { flexBasis: '100%' },
  marker: { minWidth: 22 },
  name: { flex: 1 },
});
