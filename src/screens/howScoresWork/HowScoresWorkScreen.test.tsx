import { fireEvent, screen, within } from '@testing-library/react-native';

import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { SCORING_RULES } from '@test/factories/scoringRules';
import { createProfile } from '@test/factories/users';
import { createErrorResponse } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';

import { HowScoresWorkScreen } from './HowScoresWorkScreen';

const RULES_ROUTE = 'GET /scoring/rules';

async function renderRules(options: TestContextOptions) {
  const context = await createTestContext(options);
  await renderScreen(HowScoresWorkScreen, context);
  return context;
}

test('takes its numbers from the served rule table', async () => {
  const rules = { ...SCORING_RULES, baseScore: 55, greatMatchMinScore: 80 };

  await renderRules({ routes: { [RULES_ROUTE]: () => rules } });

  expect(screen.getByText('Every product starts at 55')).toBeOnTheScreen();
  expect(screen.getByText('80–100')).toBeOnTheScreen();
});

test('separates the rules that apply to the member from the rest', async () => {
  await renderRules({ profile: createProfile({ scalp: 'dry' }) });

  const applicableRules = within(screen.getByLabelText('Applies to you'));
  expect(applicableRules.getByText('Strong cleanser')).toBeOnTheScreen();
  expect(applicableRules.queryByText('Butter or oil')).toBeNull();
});

test('says when no rule applies to the member', async () => {
  await renderRules({ profile: createProfile() });

  expect(screen.getByText(/only your avoid-list moves your scores/)).toBeOnTheScreen();
});

test('lists the member’s avoid-list', async () => {
  await renderRules({ profile: createProfile({ avoid: ['sulfates'], customAvoid: ['coconut'] }) });

  const entries = within(screen.getByLabelText('You avoid'));
  expect(entries.getByText('Sulfates')).toBeOnTheScreen();
  expect(entries.getByText('Coconut')).toBeOnTheScreen();
});

test('shows a guest every rule in one group', async () => {
  await renderRules({ status: 'guest' });

  const points = within(screen.getByLabelText('Every rule')).getAllByText(/^[+−]\d+$/);
  expect(points).toHaveLength(SCORING_RULES.rules.length);
});

test('retries when the rule table has not loaded', async () => {
  const { fakeApi } = await renderRules({
    routes: { [RULES_ROUTE]: () => createErrorResponse(503, 'service-unavailable') },
  });
  fakeApi.setRoutes({ [RULES_ROUTE]: () => SCORING_RULES });

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Every product starts at 60')).toBeOnTheScreen();
});
