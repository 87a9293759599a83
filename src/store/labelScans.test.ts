import { createTestContext, restartContext, type TestContext } from '@test/createTestContext';
import { createNeutralIngredients } from '@test/factories/labels';
import {
  addPhotoScan,
  addTextScan,
  ANALYSIS_ROUTE,
  createLabelPreview,
  createLabelRoutes,
  LABEL_TEXT,
  PHOTO_ROUTE,
} from '@test/factories/labelScans';
import { createUser } from '@test/factories/users';
import { createErrorResponse, type Routes } from '@test/fakeApi';
import { waitUntil } from '@test/waitUntil';

import { StorageError } from '@/storage/namespace';

import { MAX_RECENT_SCAN_COUNT } from './scanHistory';

const createContext = (routes?: Routes) => createTestContext({ routes: createLabelRoutes(routes) });

async function getProcessedScans(context: TestContext) {
  await context.synchronizeData();
  return context.getStores().labelScans.state.getState();
}

test.each([
  { input: 'photo', addScan: addPhotoScan, expectedStatus: 'draft' },
  { input: 'text', addScan: addTextScan, expectedStatus: 'analyzed' },
])('reads an offline $input after a restart', async ({ addScan, expectedStatus }) => {
  const offlineContext = await createContext();
  offlineContext.setOnline(false);
  await addScan(offlineContext);
  const { setOnline, getStores } = await restartContext(offlineContext);

  setOnline(true);

  const expectedScans = [{ status: expectedStatus, text: LABEL_TEXT }];
  await waitUntil(() =>
    expect(getStores().labelScans.state.getState()).toMatchObject(expectedScans),
  );
});

test.each([
  [503, 'ocr-busy', 'photoQueued'],
  [429, 'rate-limited', 'photoQueued'],
  [503, 'ocr-unavailable', 'failed'],
  [503, 'ocr-timeout', 'failed'],
  [422, 'invalid-image', 'failed'],
] as const)('leaves a photo that gets %i %s as %s', async (status, code, expectedStatus) => {
  const context = await createContext({ [PHOTO_ROUTE]: () => createErrorResponse(status, code) });

  await addPhotoScan(context);

  expect(await getProcessedScans(context)).toMatchObject([{ status: expectedStatus }]);
});

test('keeps refused text as a draft', async () => {
  const context = await createContext({
    [ANALYSIS_ROUTE]: () => createErrorResponse(422, 'too-many-ingredients'),
  });

  await addTextScan(context);

  expect(await getProcessedScans(context)).toMatchObject([{ status: 'draft', text: LABEL_TEXT }]);
});

test('sends a photo once when a sync starts during its request', async () => {
  const context = await createContext();
  const sendResponse = context.fakeApi.delayNextResponse(PHOTO_ROUTE);
  await addPhotoScan(context);

  const syncPromise = context.synchronizeData();
  sendResponse();
  await syncPromise;

  expect(context.fakeApi.getRequests(PHOTO_ROUTE)).toHaveLength(1);
});

test('keeps text that was typed while the photo was being read', async () => {
  const context = await createContext();
  const sendResponse = context.fakeApi.delayNextResponse(PHOTO_ROUTE);
  const { scanId } = await addPhotoScan(context);

  await context.getStores().labelScans.addText({ scanId }, { text: 'Honey', isPartial: false });
  sendResponse();

  expect(await getProcessedScans(context)).toMatchObject([{ status: 'analyzed', text: 'Honey' }]);
});

test('does not list a photo as an unsent change', async () => {
  const context = await createContext();

  await addPhotoScan(context);

  expect(context.getStores().unsentChanges.state.getState().changes).toEqual([]);
});

test('deletes the photo of a removed scan, but not its copy', async () => {
  const user = createUser();
  const context = await createTestContext({ user, routes: createLabelRoutes() });
  const { labelScans } = context.getStores();
  const { scanId, photoId } = await addPhotoScan(context);
  const copyId = await labelScans.copyPhoto(photoId);

  await labelScans.removeScan(scanId);
  await context.synchronizeData();

  expect(await context.services.photoStore.listMediaIds(user.id)).toEqual([copyId]);
});

test('does not restore a removed scan after a restart', async () => {
  const context = await createContext();

  await context.getStores().labelScans.removeScan(await addTextScan(context));

  expect(await getProcessedScans(await restartContext(context))).toEqual([]);
});

test('rejects a scan that cannot be stored', async () => {
  const context = await createContext();
  context.services.keyValueStorage.capacity = 0;

  await expect(addTextScan(context)).rejects.toThrow(StorageError);
});

test('stores a full history of the longest labels in values under 500 KB', async () => {
  const preview = createLabelPreview(createNeutralIngredients(200));
  const context = await createContext({ [ANALYSIS_ROUTE]: () => preview });

  await Promise.all(Array.from({ length: MAX_RECENT_SCAN_COUNT }, () => addTextScan(context)));
  const scans = await getProcessedScans(context);

  const values = [...context.services.keyValueStorage.entries.values()];
  expect(JSON.stringify(scans).length).toBeGreaterThan(500_000);
  expect(Math.max(...values.map((value) => value.length))).toBeLessThan(500_000);
});
