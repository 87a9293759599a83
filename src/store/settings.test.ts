import { createTestContext, restartContext } from '@test/createTestContext';

test('keeps the length unit through a restart', async () => {
  const context = await createTestContext();
  await context.getStores().settings.updateSettings({ lengthUnit: 'in' });

  const { getStores } = await restartContext(context);

  expect(getStores().settings.state.getState().lengthUnit).toBe('in');
});
