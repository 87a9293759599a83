import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { StyleSheet, View } from 'react-native';

import type { ReportedReview } from '@/api/schema';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { reportedReviewsCopy as copy } from '@/copy/reportedReviews';
import { getAuthorName } from '@/copy/reviews';
import type { CalendarDate } from '@/domain/calendarDate';
import type { ReviewDecision } from '@/store/reportedReviews';
import { spacing } from '@/theme/layout';

import { AuthorRow } from './AuthorRow';
import { ReviewBody } from './ReviewBody';
import { ReviewedProductRow } from './ReviewedProductRow';

interface ReportedReviewCardProps {
  review: ReportedReview;
  today: CalendarDate;
  onDecide: (decision: ReviewDecision) => void;
}

export function ReportedReviewCard({ review, today, onDecide }: ReportedReviewCardProps) {
  const openProduct = useOpenProduct();
  const { product, reasons, status } = review;
  const reportCount = reasons.reduce((total, reason) => total + reason.reportCount, 0);

  return (
    <Card testID="reported-review">
      <ReviewedProductRow product={product} onPress={() => openProduct(product.id)} />
      <AuthorRow name={getAuthorName(review.author)} hairType={review.hairType} />
      <ReviewBody review={review} today={today} />
      <Divider />
      <SectionHeader
        variant="overline"
        title={copy.formatReportCount(reportCount)}
        detail={copy.statusLabels[status]}
      />
      <View style={styles.reasons}>
        {reasons.map((reasonCount) => (
          <Badge
            key={reasonCount.reason}
            tone="amber"
            icon={FlagIcon}
            label={copy.formatReason(reasonCount)}
          />
        ))}
      </View>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={copy.dismiss}
          onPress={() => onDecide({ review, action: 'dismiss' })}
        />
        <Button compact label={copy.hide} onPress={() => onDecide({ review, action: 'hide' })} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
