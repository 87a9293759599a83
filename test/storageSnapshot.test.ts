// storageSnapshot.json is a member's device storage as released versions wrote it. A failure here
// means that an update would lose that data: see "Change stored data" in docs/offline-sync.md.

import * as tableModule from '@/storage/table';

import { createTestContext, restartContext } from './createTestContext';
import snapshot from './storageSnapshot.json';

/** Captures the table name and the record key that follow a namespace. */
const KEY_PATTERN = /^(?:shared|users\/[^/]+)\/(?:evictable\/)?([^/]+)\/(.+)$/;
const NON_MUTATION_ROUTE = /^GET |^POST \/(media|labels)/;

const { user } = snapshot.values['shared/auth/state'].record;

const storedRecords = Object.entries(snapshot.values).map(([storageKey, { record }]) => {
  const [, tableName, key] = KEY_PATTERN.exec(storageKey)!;
  return { tableName: tableName!, key: key!, record };
});

function listStoredKeys(name: string) {
  return storedRecords.filter(({ tableName }) => tableName === name).map(({ key }) => key);
}

/** Launches the app offline on the snapshot. `tables` holds every table that it opened, by name. */
async function launchOnSnapshot() {
  const previousContext = await createTestContext({ status: 'signedOut' });
  const { services, fakeApi } = previousContext;
  for (const [key, value] of Object.entries(snapshot.values)) {
    await services.keyValueStorage.setItem(key, JSON.stringify(value));
  }
  for (const photoId of snapshot.photoIds) {
    await services.photoStore.importPhoto(user.id, photoId, 'file:///cache/picked.jpg');
  }
  await services.tokenStore.saveTokens(fakeApi.createSession(user));
  fakeApi.setOffline(true);

  const { mock } = jest.spyOn(tableModule, 'openTable');
  const context = await restartContext(previousContext);
  const tables = new Map(
    mock.calls.map(([, { name }], index) => [name, mock.results[index]?.value]),
  );
  return { context, tables };
}

describe('after an update', () => {
  test.each(storedRecords)('reads all of $tableName $key', async ({ tableName, key, record }) => {
    const { tables } = await launchOnSnapshot();

    expect({ record: await tables.get(tableName)?.readRecord(key) }).toMatchObject({ record });
  });

  test('keeps the member signed in', async () => {
    const { context } = await launchOnSnapshot();

    expect(context.auth.state.getState()).toMatchObject({ status: 'member', user });
  });

  test('lists every queued mutation and upload as unsent', async () => {
    const { context } = await launchOnSnapshot();

    const { changes } = context.getStores().unsentChanges.state.getState();

    expect(new Set(changes.map(({ key }) => key))).toEqual(
      new Set([...listStoredKeys('mutations'), ...listStoredKeys('uploads')]),
    );
  });

  test('sends every waiting mutation', async () => {
    const { context } = await launchOnSnapshot();
    const { changes } = context.getStores().unsentChanges.state.getState();
    const waitingMutations = changes.filter(
      ({ operation, error }) => operation !== 'upload' && !error,
    );

    context.fakeApi.setOffline(false);
    await context.synchronizeData();

    const mutationRequests = context.fakeApi
      .getRequests()
      .filter(({ route }) => !NON_MUTATION_ROUTE.test(route));
    expect(mutationRequests).toHaveLength(waitingMutations.length);
  });

  test('uploads the photo of an acknowledged record', async () => {
    const { context } = await launchOnSnapshot();

    context.fakeApi.setOffline(false);
    await context.synchronizeData();

    expect(context.fakeApi.mediaIds).toContain('photo-1');
  });

  test('finds a record for every photo file, so that cleanup deletes none', async () => {
    const { context } = await launchOnSnapshot();

    await context.getStores().photos.deleteOrphanedPhotos();

    expect(await context.services.photoStore.listMediaIds(user.id)).toEqual(snapshot.photoIds);
  });
});

describe('the snapshot', () => {
  test('has a record of every table', async () => {
    const { tables } = await launchOnSnapshot();

    expect([...tables.keys()].filter((name) => listStoredKeys(name).length === 0)).toEqual([]);
  });

  test('has a mutation of every collection', () => {
    const mutatedNames = listStoredKeys('mutations').map((key) => key.split('/')[0]);

    expect(new Set(mutatedNames)).toEqual(new Set(listStoredKeys('fetched')));
  });
});
