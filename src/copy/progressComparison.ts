import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { parseCalendarDate, type CalendarDate } from '@/domain/calendarDate';

export const progressComparisonCopy = {
  title: 'Before and after',
  sideLabels: { before: 'Before', after: 'After' },
  sideSelectorLabel: 'Photo to change',
  choosePhotos: 'Choose photos',
  describePosition: (percent: number) => `${percent}% before, ${100 - percent}% after`,
  describePhoto: (dateText: string, index: number) => `${dateText}, photo ${index + 1}`,
  describeInterval: (firstDate: CalendarDate, secondDate: CalendarDate) =>
    firstDate === secondDate
      ? 'The same day'
      : `${formatDistanceStrict(parseCalendarDate(firstDate), parseCalendarDate(secondDate))} apart`,
  onePhoto: {
    title: 'That’s your before',
    emphasis: 'before',
    message: 'Add a photo next time, then slide between the two.',
  },
  tooFewPhotos: {
    title: 'It takes two photos',
    message: 'Add photos to your entries, then slide between any two.',
  },
};
