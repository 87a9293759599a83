import { act } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createProfile } from '@test/factories/users';
import { renderAppHook } from '@test/renderAppHook';

import { useIsOnline, useUnsentChanges } from './syncStatus';

test('goes offline when the device loses its network', async () => {
  const context = await createTestContext();
  const { result } = await renderAppHook(useIsOnline, context);

  await act(() => context.setOnline(false));

  expect(result.current).toBe(false);
});

test('lists an offline edit until the member signs out', async () => {
  const context = await createTestContext();
  context.setOnline(false);
  await context.getStores().profile.saveProfile(createProfile({ porosity: 'low' }));
  const { result } = await renderAppHook(useUnsentChanges, context);
  expect(result.current).toMatchObject([{ description: 'Your hair profile' }]);

  await act(() => context.auth.signOut());

  expect(result.current).toEqual([]);
});
