import { reviewSortValues, type ReviewSort } from '@/api/schema';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { reviewsCopy as copy } from '@/copy/reviews';

import type { HairFilter } from './useHairFilter';

interface ReviewFilterBarProps {
  sort: ReviewSort;
  onSortChange: (sort: ReviewSort) => void;
  hairFilter: HairFilter;
}

export function ReviewFilterBar({ sort, onSortChange, hairFilter }: ReviewFilterBarProps) {
  const { filter, isAvailable, enableFilter, disableFilter } = hairFilter;
  return (
    <>
      <ChipRow>
        {reviewSortValues.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={copy.sortLabels[value]}
            selected={value === sort}
            onPress={() => onSortChange(value)}
          />
        ))}
        <Chip
          role="checkbox"
          label={copy.similarHairFilter}
          selected={filter !== null}
          disabled={!isAvailable}
          onPress={filter ? disableFilter : enableFilter}
        />
      </ChipRow>
      {filter && (
        <Text variant="caption" color="secondary">
          {copy.describeHairFilter(filter.curlPatterns, filter.porosity)}
        </Text>
      )}
    </>
  );
}
