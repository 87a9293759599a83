import { formatCount } from './format';

export const ownReviewsCopy = {
  describeChange: (productName: string) => `Your review of ${productName}`,
  cardTitle: 'Your review',
  describeEdit: (productName: string) => `Edit review of ${productName}`,
  formatHelpfulCount: (count: number) => `Helped ${formatCount(count, 'member')}`,
  hiddenByReports: {
    title: 'Hidden for now',
    message: 'Several members reported this review. Others can’t see it until an editor decides.',
  },
  hiddenByEditor: {
    title: 'Hidden by an editor',
    message: 'An editor agreed with a report about this review, so only you can see it.',
  },
  refused: 'This didn’t go through',
  duplicate: 'You already reviewed this product on another device. Choose which review to keep.',
  replaceEarlier: 'Keep this one',
};

export const myReviewsCopy = {
  title: 'My reviews',
  getReviewCountLabel: (count: number) => (count === 1 ? 'review' : 'reviews'),
  getHelpfulCountLabel: (count: number) => (count === 1 ? 'helpful vote' : 'helpful votes'),
  averageStarsLabel: 'average stars',
  empty: {
    title: 'Share what worked',
    emphasis: 'worked',
    message: 'Review a product you’ve tried, and help someone with hair like yours choose.',
  },
  findProduct: 'Find a product',
};
