import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { describeProduct } from '@/components/product/describeProduct';
import { ProductImage } from '@/components/product/ProductImage';
import { RatingLabel } from '@/components/product/RatingLabel';
import { ScoreBadge } from '@/components/product/ScoreBadge';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Card, PressableCard } from '@/components/ui/Card';
import { joinLabels } from '@/components/ui/joinLabels';
import type { PressableProps } from '@/components/ui/Pressable';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { categoryLabels, unscoredReasonLabels } from '@/copy/catalog';
import type { ProductScore } from '@/domain/score/calculateScore';
import { spacing } from '@/theme/layout';

const IMAGE_WIDTH = '27%';
const IMAGE_MIN_HEIGHT = 90;
const IMAGE_MAX_HEIGHT = 128;
/** At the default text size. Larger text gets more lines, and so shows as much of the name. */
const NAME_LINE_COUNT = 3;

interface ProductCardProps extends Omit<PressableProps, 'aria-label' | 'children' | 'style'> {
  product: ProductSummary;
  score?: ProductScore;
  badges?: readonly BadgeProps[];
  /** A red line under the badges. */
  warning?: string;
  /** A line under the badges, such as a private note or the reason for a recommendation. */
  caption?: string;
  /** A 44-point control at the top right. It is the card's sibling, so that buttons do not nest. */
  trailingAction?: ReactNode;
  /** A second such control, at the bottom right. */
  secondaryAction?: ReactNode;
}

export function ProductCard({
  product,
  score,
  badges = [],
  warning,
  caption,
  trailingAction,
  secondaryAction,
  ...props
}: ProductCardProps) {
  const { unscoredReason } = product.label;
  const nameLineCount = Math.round(NAME_LINE_COUNT * useWindowDimensions().fontScale);
  const badgeLabels = badges.map((badge) => badge.label);
  const footerStyle = Boolean(secondaryAction) && styles.besideAction;
  return (
    <View>
      <PressableCard
        {...props}
        aria-label={joinLabels(describeProduct(product, score), warning, ...badgeLabels, caption)}
        style={styles.card}
      >
        <ProductImage product={product} style={styles.image} />
        <View style={styles.details}>
          <View style={[styles.heading, Boolean(trailingAction) && styles.besideAction]}>
            <Text variant="overline" color="secondary" numberOfLines={1}>
              {product.brand}
            </Text>
            <Text variant="heading" numberOfLines={nameLineCount}>
              {product.name}
            </Text>
          </View>
          <BadgeRow style={footerStyle}>
            {score && <ScoreBadge score={score} />}
            {unscoredReason && <Badge tone="grey" label={unscoredReasonLabels[unscoredReason]} />}
            {!score?.matchLevel && !unscoredReason && (
              <Badge tone="grey" label={categoryLabels[product.category]} />
            )}
            {product.ratingAvg !== null && (
              <RatingLabel ratingAvg={product.ratingAvg} reviewCount={product.reviewCount} />
            )}
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </BadgeRow>
          {Boolean(warning) && (
            <Text variant="caption" color="red" numberOfLines={2} style={footerStyle}>
              {warning}
            </Text>
          )}
          {Boolean(caption) && (
            <Text variant="caption" color="secondary" numberOfLines={2} style={footerStyle}>
              {caption}
            </Text>
          )}
        </View>
      </PressableCard>
      <View style={styles.trailingAction}>{trailingAction}</View>
      <View style={styles.secondaryAction}>{secondaryAction}</View>
    </View>
  );
}

export function ProductListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={IMAGE_WIDTH} height={IMAGE_MIN_HEIGHT} />
          <View style={styles.details}>
            <Skeleton width="35%" height={10} />
            <Skeleton width="85%" height={16} />
            <Skeleton width="55%" height={24} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 10 },
  image: { width: IMAGE_WIDTH, minHeight: IMAGE_MIN_HEIGHT, maxHeight: IMAGE_MAX_HEIGHT },
  details: { flex: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  heading: { gap: spacing.xxs },
  besideAction: { paddingRight: spacing.xxl },
  trailingAction: { position: 'absolute', top: spacing.sm, right: spacing.xs },
  secondaryAction: { position: 'absolute', bottom: spacing.sm, right: spacing.xs },
});
