import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createErrorResponse } from '@test/fakeApi';
import { createReviewRoutes } from '@test/fakeApi/reviews';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { BlockedMembersScreen } from './BlockedMembersScreen';

const MEMBER = { id: 'member-1', displayName: 'reviewer' };

async function renderBlockedMembers(listMembers: () => unknown) {
  const routes = { ...createReviewRoutes(), 'GET /me/blocked-members': listMembers };
  const context = await createTestContext({ routes });
  await renderScreen(BlockedMembersScreen, context);
  return context;
}

test('unblocks a member', async () => {
  const { fakeApi } = await renderBlockedMembers(() => [MEMBER]);

  await pressButton('Unblock reviewer');

  await waitFor(() =>
    expect(fakeApi.getRequests('DELETE /me/blocked-members/{memberId}')).toMatchObject([
      { params: { memberId: MEMBER.id } },
    ]),
  );
});

test('undoes an unblock', async () => {
  await renderBlockedMembers(() => [MEMBER]);
  await pressButton('Unblock reviewer');
  await screen.findByText('No one is blocked');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Unblock reviewer' })).toBeOnTheScreen();
});

test('shows a failed first load as an error, not as an empty list', async () => {
  await renderBlockedMembers(() => createErrorResponse(503, 'service-unavailable'));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
