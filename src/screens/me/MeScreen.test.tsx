import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { createProfile, createUser } from '@test/factories/users';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { MeScreen } from './MeScreen';

async function renderMe(options?: TestContextOptions) {
  const context = await createTestContext(options);
  return { ...context, ...(await renderScreen(MeScreen, context)) };
}

test('leads a guest to sign-up', async () => {
  const { onNavigate } = await renderMe({ status: 'guest' });

  await pressButton('Create account');

  expect(onNavigate).toHaveBeenCalledWith('SignUp', undefined);
});

test('hides the editor tools from a member', async () => {
  await renderMe();

  expect(screen.queryByText('Editor tools')).not.toBeOnTheScreen();
});

test('leads an editor to the queue', async () => {
  const { onNavigate } = await renderMe({ user: createUser({ isEditor: true }) });

  await pressButton(/^Editor queue/);

  expect(onNavigate).toHaveBeenCalledWith('EditorQueue', undefined);
});

test('saves the length unit', async () => {
  const { getStores } = await renderMe();

  await pressOption('Inches');

  await waitFor(() => expect(getStores().settings.state.getState().lengthUnit).toBe('in'));
});

test('changes the display name', async () => {
  const user = createUser();
  await renderMe({ user, routes: { 'PATCH /me': ({ body }) => ({ ...user, ...body }) } });
  await pressButton(/^Display name/);

  await fillFields({ 'Display name': 'Newcomer' });
  await pressButton('Save name');

  expect(await screen.findByRole('heading', { name: 'Newcomer' })).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  const { auth } = await renderMe();
  await pressButton('Sign out');

  await fireEvent.press(within(screen.getByLabelText('Sign out?')).getByLabelText('Sign out'));

  await waitFor(() => expect(auth.state.getState().status).toBe('signedOut'));
});

test('warns that signing out loses unsent changes', async () => {
  const context = await createTestContext();
  context.setOnline(false);
  await context.getStores().profile.saveProfile(createProfile({ curlPattern: '4C' }));
  await renderScreen(MeScreen, context);

  await pressButton('Sign out');

  expect(screen.getByText(/you’ll lose 1 change/)).toBeOnTheScreen();
});
