import { estimatePorosity } from './porosityQuiz';

test('returns the majority answer', () => {
  expect(estimatePorosity(['medium', 'high', 'high'])).toBe('high');
});

test('returns medium when all answers differ', () => {
  expect(estimatePorosity(['low', 'high', 'medium'])).toBe('medium');
});
