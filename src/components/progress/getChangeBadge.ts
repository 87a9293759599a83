import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';

import type { BadgeProps } from '@/components/ui/Badge';
import { formatRatingDirection } from '@/copy/hairRatings';
import { isImprovement, type RatingChange } from '@/domain/progress/ratings';

export function getChangeBadge(change: RatingChange): BadgeProps {
  return {
    label: formatRatingDirection(change),
    tone: isImprovement(change) ? 'green' : 'grey',
    icon: change.delta > 0 ? TrendUpIcon : TrendDownIcon,
  };
}
