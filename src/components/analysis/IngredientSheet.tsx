import { StyleSheet, View } from 'react-native';

import type { LabelItem } from '@/api/schema';
import { FlagIcon } from '@/components/product/FlagIcon';
import { Badge } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { DividedList } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeFlag } from '@/copy/flags';
import { formatPosition, getDisplayName } from '@/copy/ingredientNames';
import { describeInexactMatch, functionLabels, ingredientsCopy as copy } from '@/copy/ingredients';
import { ruleCopy } from '@/copy/scoringRules';
import type { FlaggedItem } from '@/domain/score/flagIngredients';
import { tones } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { PointsBadge } from './PointsBadge';

interface IngredientSheetProps {
  flaggedItem: FlaggedItem<LabelItem>;
  ingredientCount: number;
  hasScore: boolean;
  onClose: () => void;
}

export function IngredientSheet({
  flaggedItem,
  ingredientCount,
  hasScore,
  onClose,
}: IngredientSheetProps) {
  const { item, position, flag, rulePoints } = flaggedItem;
  const isUnknown = item.matchKind === 'unknown';
  const title = isUnknown ? copy.unknownIngredient : getDisplayName(item);
  const flagDescription = describeFlag(flaggedItem, hasScore);
  const matchNote = describeInexactMatch(item);

  return (
    <Sheet
      visible
      onClose={onClose}
      overline={position ? formatPosition(position, ingredientCount) : copy.mayContain}
      title={title}
    >
      {!matchNote && item.name.toLowerCase() !== title.toLowerCase() && (
        <Text variant="small" color="secondary" style={styles.printedName}>
          {copy.formatPrintedName(item.name)}
        </Text>
      )}
      {!isUnknown && (
        <View style={styles.section}>
          <SectionHeader variant="overline" title={copy.whatItDoes} />
          {item.explanation !== null && <Text>{item.explanation}</Text>}
          <BadgeRow>
            {item.functions.map((name) => (
              <Badge key={name} label={functionLabels[name]} />
            ))}
          </BadgeRow>
        </View>
      )}
      <View style={styles.section}>
        <SectionHeader variant="overline" title={hasScore ? copy.forYou : copy.goodToKnow} />
        <View style={[styles.flag, { backgroundColor: tones[flag].tint }]}>
          <FlagIcon flag={flag} />
          <View style={styles.flagText}>
            <Text variant="heading" color={flag}>
              {flagDescription.title}
            </Text>
            <Text variant="small" color={flag}>
              {flagDescription.message}
            </Text>
          </View>
        </View>
        {hasScore && rulePoints.length > 0 && (
          <DividedList>
            {rulePoints.map(({ ruleId, points }) => (
              <ListRow
                key={ruleId}
                leading={<PointsBadge points={points} />}
                title={ruleCopy[ruleId].title}
                subtitle={ruleCopy[ruleId].rationale}
              />
            ))}
          </DividedList>
        )}
      </View>
      {matchNote && <Notice message={matchNote} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  printedName: { marginTop: -spacing.sm },
  section: { gap: spacing.sm, paddingTop: spacing.sm },
  flag: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radii.tile },
  flagText: { flex: 1, gap: spacing.xxs },
});
