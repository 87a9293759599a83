import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { compareCopy } from '@/copy/compare';
import { MIN_COMPARE_COUNT } from '@/domain/comparison';
import type { ScoringModel } from '@/domain/score/scoringModel';
import { spacing } from '@/theme/layout';

import { AvoidedCell, FlagsCell, PriceCell, ReviewsCell, ScoreCell } from './cells';
import { IsNarrowContext } from './CellText';
import { ColumnHeader, EmptyColumnHeader } from './ColumnHeader';
import { calculateTableLayout } from './tableLayout';

const SKELETON_ROW_HEIGHTS = [120, 32, 72, 24, 24, 24];

const titles = compareCopy.rows;

interface ComparisonTableProps {
  products: readonly ProductSummary[];
  model: ScoringModel | null;
  bestProductId: string | undefined;
  onAdd: () => void;
  onRemove: (productId: string) => void;
}

export function ComparisonTable({
  products,
  model,
  bestProductId,
  onAdd,
  onRemove,
}: ComparisonTableProps) {
  const columnCount = Math.max(products.length, MIN_COMPARE_COUNT);
  const layout = calculateTableLayout(useWindowDimensions().width, columnCount);
  const { columnWidth, columnGap, isNarrow, margin, padding } = layout;
  const profile = model?.profile;
  const hasAvoidList = Boolean(profile && profile.avoid.length + profile.customAvoid.length > 0);

  function renderRow(title: string, renderCell: (product: ProductSummary) => ReactNode) {
    return (
      <View style={styles.row}>
        <Divider />
        <View style={[styles.rowTitle, isNarrow && styles.narrowRowTitle]}>
          <SectionHeader variant="overline" title={title} />
        </View>
        <View style={[styles.columns, { columnGap }]}>
          {products.map((product) => (
            <View key={product.id} style={{ width: columnWidth }}>
              {renderCell(product)}
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <IsNarrowContext value={isNarrow}>
      <Card
        testID="comparison-table"
        style={[
          styles.card,
          {
            marginHorizontal: margin - spacing.gutter,
            paddingTop: padding,
            paddingHorizontal: padding,
          },
        ]}
      >
        <View style={[styles.columns, { columnGap }]}>
          {products.map((product) => (
            <ColumnHeader
              key={product.id}
              product={product}
              width={columnWidth}
              isBest={product.id === bestProductId}
              onRemove={onRemove}
            />
          ))}
          {products.length < MIN_COMPARE_COUNT && <EmptyColumnHeader onPress={onAdd} />}
        </View>
        {model?.profile &&
          renderRow(titles.score, (product) => <ScoreCell product={product} model={model} />)}
        {model &&
          renderRow(titles.flags, (product) => <FlagsCell product={product} model={model} />)}
        {model &&
          hasAvoidList &&
          renderRow(titles.avoided, (product) => <AvoidedCell product={product} model={model} />)}
        {renderRow(titles.price, (product) => (
          <PriceCell product={product} />
        ))}
        {renderRow(titles.reviews, (product) => (
          <ReviewsCell product={product} />
        ))}
      </Card>
    </IsNarrowContext>
  );
}

export function ComparisonTableSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <Card>
      <SkeletonGroup>
        {SKELETON_ROW_HEIGHTS.map((height, rowIndex) => (
          <View key={rowIndex} style={[styles.columns, styles.skeletonRow]}>
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <Skeleton key={columnIndex} height={height} style={styles.skeletonCell} />
            ))}
          </View>
        ))}
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.lg },
  row: { gap: spacing.sm },
  rowTitle: { paddingTop: spacing.xs },
  narrowRowTitle: { paddingLeft: spacing.xs },
  columns: { flexDirection: 'row' },
  skeletonRow: { gap: spacing.sm },
  skeletonCell: { flex: 1 },
});
