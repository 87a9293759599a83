import * as fc from 'fast-check';

import { NetworkError } from '@/api/errors';
import {
  advanceTime,
  createNote,
  createNoteServer,
  launchDevice,
  restartDevice,
  SAVE_NOTE_ROUTE,
} from '@test/noteSync';

import { MAX_RETRY_DELAY_MS } from './retryingTask';

test('opens offline with the records of the last fetch', async () => {
  const note = createNote();
  const server = createNoteServer([note]);
  const device = await launchDevice(server);

  server.setOffline(true);
  const { notes } = await restartDevice(server, device);

  expect(notes.state.getState()).toMatchObject({ records: [note], isLoaded: true });
});

test('is not loaded when the first fetch fails', async () => {
  const server = createNoteServer();
  server.setOffline(true);

  const { notes } = await launchDevice(server);

  expect(notes.state.getState()).toMatchObject({
    isLoaded: false,
    fetchError: expect.any(NetworkError),
  });
});

test('retries a failed fetch on a timer', async () => {
  const note = createNote();
  const server = createNoteServer([note]);
  server.dropNextResponse('GET /notes');
  const { notes } = await launchDevice(server);

  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(notes.state.getState()).toMatchObject({ records: [note], fetchError: null });
});

test('keeps a pending edit over a fetched record', async () => {
  const note = createNote();
  const server = createNoteServer([note]);
  const device = await launchDevice(server);
  server.handleOnce(SAVE_NOTE_ROUTE, () => new Promise(() => {}));
  await device.notes.saveRecord({ ...note, text: 'edited' });

  await device.notes.refreshRecords();

  expect(device.getRecords()).toEqual([{ ...note, text: 'edited' }]);
});

test('reports a waiting deletion as pending', async () => {
  const note = createNote();
  const server = createNoteServer([note]);
  const { notes } = await launchDevice(server);
  server.setOffline(true);

  await notes.deleteRecord(note.id);

  expect(notes.getSyncStatus(note.id)).toBe('pending');
});

test('keeps the changes acknowledged during a delayed GET', async () => {
  const [editedNote, deletedNote] = [createNote(), createNote()];
  const server = createNoteServer([editedNote, deletedNote]);
  const device = await launchDevice(server);
  const sendResponse = server.delayNextResponse('GET /notes');
  const refresh = device.notes.refreshRecords();
  await advanceTime();
  await device.notes.saveRecord({ ...editedNote, text: 'edited' });
  await device.notes.deleteRecord(deletedNote.id);
  await advanceTime();

  sendResponse();
  await refresh;

  expect(device.getRecords()).toEqual([{ ...editedNote, text: 'edited' }]);
});

test('ignores a delayed GET that a later one has overtaken', async () => {
  const server = createNoteServer();
  const device = await launchDevice(server);
  const sendResponse = server.delayNextResponse('GET /notes');
  const earlierRefresh = device.notes.refreshRecords();
  await advanceTime();
  const note = createNote();
  server.setRoutes({ 'GET /notes': () => [note] });
  await device.notes.refreshRecords();

  sendResponse();
  await earlierRefresh;

  expect(device.getRecords()).toEqual([note]);
});

test('keeps the identity of the records when a fetch changes nothing', async () => {
  const device = await launchDevice(createNoteServer([createNote()]));
  const records = device.getRecords();

  await device.notes.refreshRecords();

  expect(device.getRecords()).toBe(records);
});

test('converges on two devices after any sequence of edits and faults', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      'save',
      'save',
      'delete',
      'refresh',
      'toggleOffline',
      'dropResponse',
      'restart',
      'wait',
    ),
    deviceIndex: fc.constantFrom(0, 1),
    id: fc.constantFrom('a', 'b', 'c'),
    text: fc.string(),
  });

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 30 }),
    async (steps) => {
      const server = createNoteServer();
      const devices = [await launchDevice(server), await launchDevice(server)];
      let isOffline = false;
      for (const { action, deviceIndex, id, text } of steps) {
        const device = devices[deviceIndex]!;
        if (action === 'save') await device.notes.saveRecord(createNote({ id, text }));
        if (action === 'delete') await device.notes.deleteRecord(id);
        if (action === 'refresh') void device.notes.refreshRecords();
        if (action === 'toggleOffline') server.setOffline((isOffline = !isOffline));
        if (action === 'dropResponse') server.dropNextResponse(SAVE_NOTE_ROUTE);
        if (action === 'restart') devices[deviceIndex] = await restartDevice(server, device);
        if (action === 'wait') await advanceTime();
      }

      server.setOffline(false);
      await advanceTime(steps.length * MAX_RETRY_DELAY_MS);
      for (const device of devices) {
        await device.notes.refreshRecords();
        expect(new Set(device.getRecords())).toEqual(new Set(server.getNotes()));
        expect(device.getUnsentChanges()).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
