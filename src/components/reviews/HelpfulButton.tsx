import { ThumbsUpIcon } from 'phosphor-react-native/src/icons/ThumbsUp';
import { StyleSheet } from 'react-native';

import type { Review } from '@/api/schema';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { reviewCardCopy as copy } from '@/copy/reviews';
import { calculateHelpfulCount } from '@/domain/reviews';
import { useHasVoted } from '@/store/reviewFeedback';
import { textColors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

interface HelpfulButtonProps {
  review: Review;
  onChange: (hasVoted: boolean) => void;
}

export function HelpfulButton({ review, onChange }: HelpfulButtonProps) {
  const hasVoted = useHasVoted(review);
  const helpfulCount = calculateHelpfulCount(review, hasVoted);
  const color = hasVoted ? 'link' : 'secondary';
  return (
    <Pressable
      role="checkbox"
      aria-label={copy.describeHelpful(helpfulCount)}
      aria-checked={hasVoted}
      haptic="selection"
      onPress={() => onChange(!hasVoted)}
      style={styles.button}
    >
      <ThumbsUpIcon size={17} color={textColors[color]} weight={hasVoted ? 'fill' : 'regular'} />
      <Text variant="captionStrong" color={color}>
        {copy.formatHelpful(helpfulCount)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
