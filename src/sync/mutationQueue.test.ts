import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { StorageError } from '@/storage/namespace';
import { createErrorResponse } from '@test/fakeApi';
import { createFakeKeyValueStorage } from '@test/fakes/fakeStorage';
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

const DAY_MS = 24 * 60 * 60 * 1000;

describe('persistence', () => {
  test('keeps an edit through a restart after each storage write', async () => {
    const server = createNoteServer();
    const { notes, services } = await launchDevice(server);
    const storage = services.keyValueStorage;
    const snapshots: Map<string, string>[] = [];
    const takeSnapshot = () => void snapshots.push(new Map(storage.entries));
    const { setItem, multiRemove } = storage;
    storage.setItem = (key, value) => setItem(key, value).then(takeSnapshot);
    storage.multiRemove = (keys) => multiRemove(keys).then(takeSnapshot);
    const note = createNote();

    await notes.saveRecord(note);
    await advanceTime();

    server.setOffline(true);
    expect(snapshots).toHaveLength(3);
    for (const snapshot of snapshots) {
      const keyValueStorage = createFakeKeyValueStorage(snapshot);
      expect((await launchDevice(server, { keyValueStorage })).getRecords()).toEqual([note]);
    }
  });

  test('rejects, and does not show, an edit that it cannot persist', async () => {
    const device = await launchDevice(createNoteServer());
    device.services.keyValueStorage.capacity = 0;

    await expect(device.notes.saveRecord(createNote())).rejects.toThrow(StorageError);
    expect(device.getRecords()).toEqual([]);
  });

  test('continues past a refused edit when the store has no room for its error', async () => {
    const server = createNoteServer();
    const { notes, services } = await launchDevice(server);
    const note = createNote();
    server.setOffline(true);
    await notes.saveRecord(createNote({ text: REFUSED_TEXT }));
    await notes.saveRecord(note);

    services.keyValueStorage.capacity = 0;
    server.setOffline(false);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(server.getNotes()).toEqual([note]);
  });

  test('sends the edits of an earlier run at launch', async () => {
    const server = createNoteServer();
    const device = await launchDevice(server);
    const note = createNote();
    server.setOffline(true);
    await device.notes.saveRecord(note);
    await advanceTime();

    server.setOffline(false);
    await restartDevice(server, device);

    expect(server.getNotes()).toEqual([note]);
  });

  test('loses only the corrupt mutation when one is unreadable', async () => {
    const server = createNoteServer();
    server.setOffline(true);
    const device = await launchDevice(server);
    const [corruptNote, intactNote] = [createNote(), createNote()];
    await device.notes.saveRecord(corruptNote);
    await device.notes.saveRecord(intactNote);
    const { entries } = device.services.keyValueStorage;
    entries.set(
      [...entries.keys()].find((key) => key.includes(corruptNote.id))!,
      '{"version',
    );

    expect((await restartDevice(server, device)).getRecords()).toEqual([intactNote]);
  });
});

describe('order', () => {
  test('sends one request at a time', async () => {
    const server = createNoteServer();
    const { notes } = await launchDevice(server);
    server.delayNextResponse(SAVE_NOTE_ROUTE);

    await notes.saveRecord(createNote());
    await notes.saveRecord(createNote());
    await advanceTime();

    expect(server.getRequests(SAVE_NOTE_ROUTE)).toHaveLength(1);
  });

  test('sends the latest value of each record in the order of its first edit', async () => {
    const server = createNoteServer();
    server.setOffline(true);
    const device = await launchDevice(server);
    const note = createNote({ text: 'first' });
    await device.notes.saveRecord(note);
    await device.notes.saveRecord(createNote({ text: 'second' }));
    await device.notes.saveRecord({ ...note, text: 'first, edited' });
    await advanceTime();

    server.setOffline(false);
    await restartDevice(server, device);

    const sentTexts = server.getRequests(SAVE_NOTE_ROUTE).map(({ body }) => body.text);
    expect(sentTexts).toEqual(['first, edited', 'second']);
  });

  test('sends an edit made while the previous edit of its record is in flight', async () => {
    const server = createNoteServer();
    const { notes } = await launchDevice(server);
    const note = createNote();
    const sendResponse = server.delayNextResponse(SAVE_NOTE_ROUTE);
    await notes.saveRecord(note);

    await notes.saveRecord({ ...note, text: 'edited' });
    sendResponse();
    await advanceTime();

    expect(server.getNotes()).toEqual([{ ...note, text: 'edited' }]);
  });
});

describe('retries', () => {
  test('has one effect when the response is lost after the commit', async () => {
    const server = createNoteServer();
    const device = await launchDevice(server);
    const note = createNote();
    server.dropNextResponse(SAVE_NOTE_ROUTE);

    await device.notes.saveRecord(note);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(server.getNotes()).toEqual([note]);
    expect(device.getEntry(note.id)?.status).toBe('synced');
  });

  test.each([
    ['a timeout', () => new Promise(() => {})],
    ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
    ['a 408', () => createErrorResponse(408, 'bad-request')],
    ['a 429', () => createErrorResponse(429, 'rate-limited')],
    ['a 500', () => createErrorResponse(500, 'internal-error')],
    ['a 503', () => createErrorResponse(503, 'service-unavailable')],
    ['a Wi-Fi portal page with status 200', () => new Response('<html>Log in</html>')],
    ['a proxy page with status 403', () => new Response('Forbidden', { status: 403 })],
  ])('retries after %s', async (_, handler) => {
    const server = createNoteServer();
    const { notes } = await launchDevice(server);
    const note = createNote();
    server.handleOnce(SAVE_NOTE_ROUTE, handler);

    await notes.saveRecord(note);
    await advanceTime(REQUEST_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

    expect(server.getNotes()).toEqual([note]);
  });

  test('loses nothing in a 24-hour outage', async () => {
    const server = createNoteServer();
    const { notes } = await launchDevice(server);
    const savedNotes = [createNote(), createNote(), createNote()];
    server.setOffline(true);
    for (const note of savedNotes) await notes.saveRecord(note);
    await advanceTime(DAY_MS);

    server.setOffline(false);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(server.getNotes()).toEqual(savedNotes);
  });

  test('backs off to one or two attempts a minute', async () => {
    const server = createNoteServer();
    server.setRoutes({ [SAVE_NOTE_ROUTE]: () => createErrorResponse(503, 'service-unavailable') });
    await (await launchDevice(server)).notes.saveRecord(createNote());
    await advanceTime(5 * MAX_RETRY_DELAY_MS);
    const earlierCount = server.getRequests(SAVE_NOTE_ROUTE).length;

    await advanceTime(10 * MAX_RETRY_DELAY_MS);

    const attemptCount = server.getRequests(SAVE_NOTE_ROUTE).length - earlierCount;
    expect(attemptCount).toBeGreaterThanOrEqual(10);
    expect(attemptCount).toBeLessThanOrEqual(20);
  });

  test('continues after a token refresh', async () => {
    const server = createNoteServer();
    const { notes } = await launchDevice(server);
    const savedNotes = [createNote(), createNote()];
    server.expireAccessTokens();

    for (const note of savedNotes) await notes.saveRecord(note);
    await advanceTime();

    expect(server.getNotes()).toEqual(savedNotes);
  });

  test('keeps an edit pending while the token refresh gets 500s', async () => {
    const server = createNoteServer();
    const device = await launchDevice(server);
    const note = createNote();
    server.expireAccessTokens();
    server.setRoutes({ 'POST /auth/refresh': () => createErrorResponse(500, 'internal-error') });

    await device.notes.saveRecord(note);
    await advanceTime(10 * MAX_RETRY_DELAY_MS);

    expect(device.getEntry(note.id)?.status).toBe('pending');
  });

  test('keeps an edit pending when the token refresh is rejected', async () => {
    const server = createNoteServer();
    const device = await launchDevice(server);
    const note = createNote();
    server.revokeSessions();

    await device.notes.saveRecord(note);
    await advanceTime();

    expect(device.getEntry(note.id)?.status).toBe('pending');
  });
});
