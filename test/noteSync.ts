// A minimal feature, notes, on which the sync layer is tested apart from the app's own features.

import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { z } from 'zod';

import { createApiClients, unwrapData } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { openNamespace } from '@/storage/namespace';
import { createAccountScope, type AccountScope } from '@/sync/accountScope';
import { createConnectivity } from '@/sync/connectivity';

import { createErrorResponse, createFakeApi } from './fakeApi';
import { createFakeDeviceServices, type FakeDeviceServices } from './fakeDeviceServices';

export const SAVE_NOTE_ROUTE = 'PUT /notes/{id}';

/** The server responds with 422 to a note that has this text. */
export const REFUSED_TEXT = 'refused';

const noteSchema = z.object({ id: z.string(), text: z.string(), photoIds: z.array(z.string()) });

type Note = z.infer<typeof noteSchema>;
type NoteCall<TData> = (path: string, options?: object) => Promise<{ data: TData }>;
type NoteApi = { GET: NoteCall<Note[]>; PUT: NoteCall<Note>; DELETE: NoteCall<void> };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

export function createNote(overrides: Partial<Note> = {}): Note {
  return { id: randomUUID(), text: 'Wash day', photoIds: [], ...overrides };
}

export function createNoteServer(notes: Note[] = []) {
  const fakeApi = createFakeApi();
  const notesById = new Map<unknown, unknown>(notes.map((note) => [note.id, note]));
  fakeApi.setRoutes({
    'GET /notes': fakeApi.requireMember(() => [...notesById.values()]),
    'DELETE /notes/{id}': fakeApi.requireMember(({ params }) => void notesById.delete(params.id)),
    [SAVE_NOTE_ROUTE]: fakeApi.requireMember(({ params, body }) => {
      if (body.text === REFUSED_TEXT) return createErrorResponse(422, 'validation-failed');
      notesById.set(params.id, body);
      return body;
    }),
  });
  return { ...fakeApi, user: fakeApi.addMember(), getNotes: () => [...notesById.values()] };
}

type NoteServer = ReturnType<typeof createNoteServer>;

function addNoteCollection(scope: AccountScope) {
  const api = scope.api as unknown as NoteApi;
  return scope.addCollection<Note>({
    name: 'notes',
    version: 1,
    schema: noteSchema,
    getId: (note) => note.id,
    describeRecord: (note) => note.text,
    photos: {
      purpose: 'progress',
      getIds: (note) => note.photoIds,
      replaceIds: (note, photoIds) => ({ ...note, photoIds }),
    },
    fetchRecords: () => unwrapData(api.GET('/notes')),
    sendSave: (note) => unwrapData(api.PUT('/notes/{id}', { params: { path: note }, body: note })),
    sendDelete: (note) => api.DELETE('/notes/{id}', { params: { path: note } }),
  });
}

/** Opens the server's member on a device, loads the stored data and starts to synchronize. */
export async function launchDevice(
  server: NoteServer,
  overrides: Partial<FakeDeviceServices> = {},
) {
  const services = createFakeDeviceServices({ fetch: server.fetch, ...overrides });
  const connectivity = createConnectivity(services);
  const clients = createApiClients(services, connectivity.setIsOnline);
  clients.tokenManager.setSession({
    tokens: server.createSession(server.user),
    onTokensRefreshed: services.tokenStore.saveTokens,
    onRefreshRejected: services.tokenStore.clearTokens,
  });
  const sharedNamespace = openNamespace(services.keyValueStorage, 'shared');
  const scope = createAccountScope(
    { ...clients, services, connectivity, sharedNamespace, queryClient: createQueryClient() },
    server.user.id,
  );
  const notes = addNoteCollection(scope);
  await scope.loadData();
  void scope.synchronizeData();
  await advanceTime();

  return {
    services,
    scope,
    notes,
    getEntry: (id: string) => notes.state.getState().entries.get(id),
    getRecords: () => notes.state.getState().records,
    getUnsentChanges: () => scope.unsentChanges.state.getState().changes,
    listPhotoIds: () => services.photoStore.listMediaIds(server.user.id),
  };
}

export async function restartDevice(
  server: NoteServer,
  { scope, services }: Awaited<ReturnType<typeof launchDevice>>,
) {
  await scope.close({ shouldClear: false });
  return launchDevice(server, services);
}

/** Advances the fake clock, and runs all work that waits for no later timer. */
export async function advanceTime(durationMs = 0) {
  await setImmediate();
  await jest.advanceTimersByTimeAsync(durationMs);
  await setImmediate();
}
