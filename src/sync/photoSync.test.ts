import { REQUEST_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from '@/api/client';
import { StorageError } from '@/storage/namespace';
import { createErrorResponse } from '@test/fakeApi';
import { UNREADABLE_PHOTO_URI } from '@test/fakes/fakePhotos';
import {
  advanceTime,
  createNote,
  createNoteServer,
  launchDevice,
  REFUSED_TEXT,
  restartDevice,
} from '@test/noteSync';

import { MAX_RETRY_DELAY_MS } from './retryingTask';

const PICKED_URI = 'file:///cache/picked.jpg';

async function saveNoteWithPhoto(server = createNoteServer(), text = 'Wash day') {
  const device = await launchDevice(server);
  const photoId = (await device.scope.photoSync.importPhoto(PICKED_URI))!;
  const note = createNote({ text, photoIds: [photoId] });
  await device.notes.saveRecord(note);
  await advanceTime();
  return { server, device, note, photoId };
}

function createOfflineServer() {
  const server = createNoteServer();
  server.setOffline(true);
  return server;
}

async function discardRefusedUpload() {
  const server = createNoteServer();
  server.handleOnce('POST /media', () => createErrorResponse(422, 'invalid-image'));
  const { device, note } = await saveNoteWithPhoto(server);
  await device.scope.unsentChanges.discardChange(device.getUnsentChanges()[0]!);
  await advanceTime();
  return { server, device, note };
}

describe('uploads', () => {
  test('uploads the file with its id and purpose', async () => {
    const { server, photoId } = await saveNoteWithPhoto();

    expect(server.getRequests('POST /media').map(({ body }) => body)).toEqual([
      { id: photoId, purpose: 'progress', file: expect.any(Blob) },
    ]);
  });

  test('marks the photo pending until it is uploaded', async () => {
    const { server, device, note } = await saveNoteWithPhoto(createOfflineServer());
    expect(device.getEntry(note.id)?.photoStatus).toBe('pending');

    server.setOffline(false);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(device.getEntry(note.id)?.photoStatus).toBe('synced');
  });

  test('allows an upload more time than another request', async () => {
    const server = createNoteServer();
    const sendResponse = server.delayNextResponse('POST /media');
    await saveNoteWithPhoto(server);

    await advanceTime((REQUEST_TIMEOUT_MS + TRANSFER_TIMEOUT_MS) / 2);
    sendResponse();
    await advanceTime(TRANSFER_TIMEOUT_MS);

    expect(server.getRequests('POST /media')).toHaveLength(1);
  });

  test('sends edits while an upload is in flight', async () => {
    const server = createNoteServer();
    server.delayNextResponse('POST /media');
    const { device } = await saveNoteWithPhoto(server);

    await device.notes.saveRecord(createNote());
    await advanceTime();

    expect(server.getNotes()).toHaveLength(2);
  });

  test('uploads again after a restart during the upload', async () => {
    const server = createNoteServer();
    server.handleOnce('POST /media', () => new Promise(() => {}));
    const { device, photoId } = await saveNoteWithPhoto(server);

    await restartDevice(server, device);

    expect([...server.mediaIds]).toEqual([photoId]);
  });

  test('stores no file URI, which a changed directory root would break', async () => {
    const { device } = await saveNoteWithPhoto(createOfflineServer());

    expect([...device.services.keyValueStorage.entries.values()].join()).not.toContain('file:');
  });

  test('lists a refused upload as failed', async () => {
    const server = createNoteServer();
    server.handleOnce('POST /media', () => createErrorResponse(422, 'invalid-image'));

    const { device, note } = await saveNoteWithPhoto(server);

    expect(device.getEntry(note.id)).toMatchObject({ status: 'synced', photoStatus: 'failed' });
    expect(device.getUnsentChanges()).toMatchObject([{ operation: 'upload' }]);
  });

  test('removes a discarded upload from its record', async () => {
    const { server, note } = await discardRefusedUpload();

    expect(server.getNotes()).toEqual([{ ...note, photoIds: [] }]);
  });

  test('does not upload the photo of a record that was deleted offline', async () => {
    const { server, device, note } = await saveNoteWithPhoto(createOfflineServer());

    await device.notes.deleteRecord(note.id);
    server.setOffline(false);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(server.getRequests('POST /media')).toEqual([]);
    expect(device.getUnsentChanges()).toEqual([]);
  });
});

describe('local files', () => {
  test('returns null for an unreadable image', async () => {
    const { scope } = await launchDevice(createNoteServer());

    expect(await scope.photoSync.importPhoto(UNREADABLE_PHOTO_URI)).toBeNull();
  });

  test('rejects with StorageError when the file cannot be written', async () => {
    const { scope, services } = await launchDevice(createNoteServer());
    jest.spyOn(services.photoStore, 'importPhoto').mockRejectedValue(new Error('ENOSPC'));

    await expect(scope.photoSync.importPhoto(PICKED_URI)).rejects.toThrow(StorageError);
  });

  test('opens an uploaded photo offline', async () => {
    const { server, device, photoId } = await saveNoteWithPhoto();
    const { scope } = await restartDevice(server, device);

    server.setOffline(true);

    expect(await scope.photoSync.resolvePhotoUri(photoId)).toMatch(/^file:/);
  });

  test('opens a photo offline on a second device that has shown it once', async () => {
    const { server, photoId } = await saveNoteWithPhoto();
    const { scope } = await launchDevice(server);
    await scope.photoSync.resolvePhotoUri(photoId);

    server.setOffline(true);

    expect(await scope.photoSync.resolvePhotoUri(photoId)).toMatch(/^file:/);
  });

  test("returns a signed URL for another member's photo", async () => {
    const server = createNoteServer();
    server.mediaIds.add('other-photo');
    const { scope } = await launchDevice(server);

    expect(await scope.photoSync.resolvePhotoUri('other-photo')).toMatch(/^https:/);
  });

  test('keeps the file of a refused record', async () => {
    const { server, device, photoId } = await saveNoteWithPhoto(createNoteServer(), REFUSED_TEXT);

    expect(await (await restartDevice(server, device)).listPhotoIds()).toEqual([photoId]);
  });

  test('deletes the file when its record is deleted', async () => {
    const { device, note } = await saveNoteWithPhoto();

    await device.notes.deleteRecord(note.id);
    await advanceTime();

    expect(await device.listPhotoIds()).toEqual([]);
  });

  test('deletes the file of a discarded upload', async () => {
    const { device } = await discardRefusedUpload();

    expect(await device.listPhotoIds()).toEqual([]);
  });

  test('keeps the photo of a queued edit through a launch that cannot read the queue', async () => {
    const { server, device, photoId } = await saveNoteWithPhoto(createOfflineServer());
    const { keyValueStorage } = device.services;
    jest.spyOn(keyValueStorage, 'multiGet').mockRejectedValue(new Error('SQLITE_BUSY'));

    server.setOffline(false);
    const restartedDevice = await restartDevice(server, device);

    expect(await restartedDevice.listPhotoIds()).toEqual([photoId]);
  });

  test('keeps the photo of an open form during a sync', async () => {
    const device = await launchDevice(createNoteServer());
    const photoId = await device.scope.photoSync.importPhoto(PICKED_URI);

    await device.scope.synchronizeData();

    expect(await device.listPhotoIds()).toEqual([photoId]);
  });

  test('deletes the photo of an abandoned form at the next launch', async () => {
    const server = createNoteServer();
    const device = await launchDevice(server);
    await device.scope.photoSync.importPhoto(PICKED_URI);

    expect(await (await restartDevice(server, device)).listPhotoIds()).toEqual([]);
  });
});
