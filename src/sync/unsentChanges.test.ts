import { ApiError } from '@/api/errors';
import { createErrorResponse } from '@test/fakeApi';
import {
  advanceTime,
  createNote,
  createNoteServer,
  launchDevice,
  REFUSED_TEXT,
  restartDevice,
  SAVE_NOTE_ROUTE,
} from '@test/noteSync';

import { MAX_RETRY_DELAY_MS } from './retryingTask';

async function createRefusedEdit() {
  const note = createNote();
  const server = createNoteServer([note]);
  const device = await launchDevice(server);
  await device.notes.saveRecord({ ...note, text: REFUSED_TEXT });
  await advanceTime();
  return { note, server, device };
}

test('lists a waiting edit with its description', async () => {
  const server = createNoteServer();
  const device = await launchDevice(server);
  server.setOffline(true);

  await device.notes.saveRecord(createNote({ text: 'Trim' }));

  expect(device.getUnsentChanges()).toMatchObject([
    { operation: 'save', description: 'Trim', error: null },
  ]);
});

test('sends the first and third edits when the second gets a 422', async () => {
  const device = await launchDevice(createNoteServer());
  const notes = [createNote(), createNote({ text: REFUSED_TEXT }), createNote()];

  for (const note of notes) await device.notes.saveRecord(note);
  await advanceTime();

  expect(notes.map(({ id }) => device.getEntry(id)?.status)).toEqual([
    'synced',
    'failed',
    'synced',
  ]);
});

test('marks an edit failed after five 500s', async () => {
  const server = createNoteServer();
  const device = await launchDevice(server);
  const note = createNote();
  server.setRoutes({ [SAVE_NOTE_ROUTE]: () => createErrorResponse(500, 'internal-error') });

  await device.notes.saveRecord(note);
  await advanceTime(10 * MAX_RETRY_DELAY_MS);

  expect(server.getRequests(SAVE_NOTE_ROUTE)).toHaveLength(5);
  expect(device.getEntry(note.id)?.status).toBe('failed');
});

test('shows a refused edit and its error after a restart', async () => {
  const { note, server, device } = await createRefusedEdit();

  const entry = (await restartDevice(server, device)).getEntry(note.id);

  expect(entry).toMatchObject({ status: 'failed', record: { text: REFUSED_TEXT } });
  expect(entry?.error).toBeInstanceOf(ApiError);
  expect(entry?.error?.body.code).toBe('validation-failed');
});

test('shows the record again when its deletion is refused', async () => {
  const note = createNote();
  const server = createNoteServer([note]);
  const device = await launchDevice(server);
  server.handleOnce('DELETE /notes/{id}', () => createErrorResponse(403, 'forbidden'));

  await device.notes.deleteRecord(note.id);
  await advanceTime();

  expect(device.getEntry(note.id)).toMatchObject({ status: 'failed', record: note });
});

test('replaces a failed edit with a newer edit of its record', async () => {
  const { note, server, device } = await createRefusedEdit();

  await device.notes.saveRecord({ ...note, text: 'corrected' });
  await advanceTime();

  expect(server.getNotes()).toEqual([{ ...note, text: 'corrected' }]);
  expect(device.getUnsentChanges()).toEqual([]);
});

test('sends a failed edit again on retry', async () => {
  const server = createNoteServer();
  const device = await launchDevice(server);
  const note = createNote();
  server.handleOnce(SAVE_NOTE_ROUTE, () => createErrorResponse(409, 'too-many-routines'));
  await device.notes.saveRecord(note);
  await advanceTime();

  await device.scope.unsentChanges.retryChange(device.getUnsentChanges()[0]!);
  await advanceTime();

  expect(server.getNotes()).toEqual([note]);
});

test("restores the server's value when a failed edit is discarded", async () => {
  const { note, device } = await createRefusedEdit();

  await device.scope.unsentChanges.discardChange(device.getUnsentChanges()[0]!);

  expect(device.getEntry(note.id)).toMatchObject({ status: 'synced', record: note });
});

test('reports a failed call with its route template and status only', async () => {
  const { crashReporter } = (await createRefusedEdit()).device.services;

  expect(crashReporter.reportSyncFailure.mock.calls).toEqual([
    [{ route: SAVE_NOTE_ROUTE, status: 422 }],
  ]);
  expect(crashReporter.reportError).not.toHaveBeenCalled();
});
