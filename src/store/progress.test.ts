import { createProgressContext } from '@test/createProgressContext';
import { restartContext } from '@test/createTestContext';
import { createEntry, createEntryInput } from '@test/factories/progressEntries';
import { waitUntil } from '@test/waitUntil';

test('sends an entry without the fields that the server derives', async () => {
  const context = await createProgressContext();
  const input = createEntryInput({ lengthCm: 21.5 });

  await context.getStores().progress.saveRecord(createEntry(input));

  await waitUntil(() =>
    expect(context.fakeApi.getRequests('POST /progress')[0]?.body).toEqual(input),
  );
});

test('restores an entry that moved to another month once, while offline', async () => {
  const entry = createEntry({ date: '2025-03-10' });
  const movedEntry = { ...entry, date: '2025-01-05' };
  const context = await createProgressContext([entry]);
  await context.getStores().progress.saveRecord(movedEntry);
  await context.synchronizeData();

  context.setOnline(false);
  const restartedContext = await restartContext(context);

  expect(restartedContext.getStores().progress.state.getState().records).toEqual([movedEntry]);
});
