import type { CalendarDate } from '@/domain/calendarDate';

import { formatDatePattern } from './dates';
import { formatCount } from './format';

export const progressEntryCopy = {
  describeChange: (date: CalendarDate) =>
    `Progress entry for ${formatDatePattern(date, 'MMM d, yyyy')}`,
  formatPhotoCount: (count: number) => formatCount(count, 'photo'),
  edit: 'Edit entry',
  delete: 'Delete entry',
  deleted: 'Entry deleted',
  deleteTitle: 'Delete this entry?',
  confirmDeletion: 'Delete',
  describeDeletion: (photoCount: number) =>
    photoCount === 0
      ? 'It will be gone for good.'
      : `It will be gone for good, along with its ${photoCount === 1 ? 'photo' : 'photos'}.`,
  onlyYou: 'Only you',
  compare: 'Compare with another photo',
  ratingsTitle: 'How it felt',
  describeBaseline: (dateText: string) => `vs. ${dateText}`,
  length: 'Length, stretched',
  describeLengthChange: (deltaText: string, dateText: string) => `${deltaText} since ${dateText}`,
  firstLength: 'Your first measurement',
  note: 'Note',
  products: 'Products used',
  pendingMessage: 'It’s saved on this phone, and will be sent by itself.',
  describeFailure: (cause: string) => `${cause} Nothing on this phone was lost.`,
  missing: {
    title: 'This entry is gone',
    message: 'It may have been deleted on another device.',
    action: 'Go back',
  },
};
