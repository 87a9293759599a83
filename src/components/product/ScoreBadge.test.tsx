import { render, screen } from '@testing-library/react-native';

import { ScoreBadge } from '@/components/product/ScoreBadge';

test('labels an avoided product "Avoid" whatever its score', async () => {
  await render(<ScoreBadge score={{ score: 80, matchLevel: 'avoid', isAvoided: true }} />);

  expect(screen.getByText('80 · Avoid')).toBeOnTheScreen();
});

test('keeps the avoid warning of a product without a score', async () => {
  await render(<ScoreBadge score={{ score: null, matchLevel: 'avoid', isAvoided: true }} />);

  expect(screen.getByText('Avoid')).toBeOnTheScreen();
});

test('speaks the match level that a compact badge omits', async () => {
  await render(<ScoreBadge compact score={{ score: 0, matchLevel: 'poor', isAvoided: false }} />);

  expect(screen.getByLabelText('Score 0, Poor match')).toHaveTextContent('0');
});
