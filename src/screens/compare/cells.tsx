import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { FlagIcon } from '@/components/product/FlagIcon';
import { RatingLabel } from '@/components/product/RatingLabel';
import { ScoreDial } from '@/components/product/ScoreDial';
import { joinLabels } from '@/components/ui/joinLabels';
import { Text } from '@/components/ui/Text';
import { formatViolationLabel } from '@/copy/avoidWarnings';
import { catalogCopy, describeScore, unscoredReasonLabels } from '@/copy/catalog';
import { compareCopy as copy } from '@/copy/compare';
import { calculateScore } from '@/domain/score/calculateScore';
import { countFlags, INGREDIENT_FLAGS } from '@/domain/score/countFlags';
import { explainScore } from '@/domain/score/explainScore';
import { flagIngredients } from '@/domain/score/flagIngredients';
import type { ScoringModel } from '@/domain/score/scoringModel';
import type { TextColor } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { CellText } from './CellText';

interface ProductCellProps {
  product: ProductSummary;
}

interface ScoredCellProps extends ProductCellProps {
  model: ScoringModel;
}

export function ScoreCell({ product, model }: ScoredCellProps) {
  const score = calculateScore(product.label, model);
  const { unscoredReason } = product.label;
  const reason = unscoredReason && unscoredReasonLabels[unscoredReason];
  return (
    <Cell product={product} description={joinLabels(describeScore(score), reason)}>
      <ScoreDial variant="compact" score={score} rules={model.rules} />
      {reason !== null && <CellText color="secondary">{reason}</CellText>}
    </Cell>
  );
}

export function FlagsCell({ product, model }: ScoredCellProps) {
  const items = flagIngredients(product.label, model);
  if (items.length === 0) return <TextCell product={product} lines={[copy.unknown]} />;

  const counts = countFlags(items);
  const flags = INGREDIENT_FLAGS.filter((flag) => flag !== 'grey' || counts.grey > 0);
  return (
    <Cell product={product} description={copy.describeFlagCounts(counts)}>
      <View style={styles.flags}>
        {flags.map((flag) => (
          <View key={flag} style={styles.flag}>
            <FlagIcon flag={flag} size={15} />
            <CellText isStrong>{counts[flag]}</CellText>
          </View>
        ))}
      </View>
    </Cell>
  );
}

/** Says "None" only when the label is complete and every ingredient is recognized. */
export function AvoidedCell({ product, model }: ScoredCellProps) {
  const { violations, unknownCount } = explainScore(product.label, model);
  const { unscoredReason } = product.label;

  if (violations.length > 0) {
    return <TextCell product={product} lines={violations.map(formatViolationLabel)} color="red" />;
  }
  if (unscoredReason === 'ingredients-unknown' || unscoredReason === 'incomplete-label') {
    return <TextCell product={product} lines={[copy.unknown]} />;
  }
  const lines =
    unknownCount > 0 ? [copy.noneFound, copy.formatUnknownCount(unknownCount)] : [copy.none];
  return <TextCell product={product} lines={lines} />;
}

export function PriceCell({ product }: ProductCellProps) {
  const { priceTier } = product;
  const label = copy.getPriceTierLabel(priceTier);
  return (
    <Cell product={product} description={label}>
      {priceTier !== null && (
        <Text variant="heading">{catalogCopy.formatPriceTier(priceTier)}</Text>
      )}
      <CellText color="secondary">{label}</CellText>
    </Cell>
  );
}

export function ReviewsCell({ product }: ProductCellProps) {
  const { ratingAvg, reviewCount } = product;
  if (ratingAvg === null) return <TextCell product={product} lines={[catalogCopy.noReviews]} />;
  return (
    <Cell product={product} description={catalogCopy.describeRating(ratingAvg, reviewCount)}>
      <RatingLabel ratingAvg={ratingAvg} reviewCount={reviewCount} />
    </Cell>
  );
}

interface TextCellProps extends ProductCellProps {
  lines: string[];
  color?: TextColor;
}

function TextCell({ product, lines, color = 'secondary' }: TextCellProps) {
  return (
    <Cell product={product} description={joinLabels(...lines)}>
      {lines.map((line) => (
        <CellText key={line} color={color} isStrong={color !== 'secondary'}>
          {line}
        </CellText>
      ))}
    </Cell>
  );
}

interface CellProps extends ProductCellProps {
  description: string;
  children: ReactNode;
}

/** One screen-reader element that names its product, since a reader cannot see the column. */
function Cell({ product, description, children }: CellProps) {
  return (
    <View accessible role="group" aria-label={`${product.name}: ${description}`}>
      <View aria-hidden style={styles.cell}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: spacing.xxs },
  flags: { minWidth: '90%', flexDirection: 'row', justifyContent: 'center' },
  flag: { flexGrow: 1, maxWidth: 21, alignItems: 'center', gap: spacing.xxs },
});
