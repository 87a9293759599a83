import { installPhoneNetworking } from '@test/phoneNetworking';
import { fetch as expoFetch } from 'expo/fetch';
import { File, Paths } from 'expo-file-system';

import { createApiClients, createMultipartOptions } from '@/api/client';

import { photoStore } from './photoStore';
import type { DeviceServices } from './types';

const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x80, 0x0d, 0x0a, 0xff, 0xd9]);
const CREATED = { status: 201, json: { url: 'https://media.example.com/media-1' } };

async function uploadStoredPhoto() {
  const storedFile = new File(Paths.document, 'photos', 'user-1', 'media-1.jpg');
  storedFile.create({ intermediates: true, overwrite: true });
  await storedFile.write(new Uint8Array(JPEG_BYTES));
  return uploadFile(await photoStore.getMultipartFile('user-1', 'media-1'));
}

function uploadFile(file: unknown) {
  const { transferApi, tokenManager } = createApiClients(
    { apiBaseUrl: 'https://api.example.com', fetch: expoFetch as DeviceServices['fetch'] },
    () => {},
  );
  tokenManager.setSession({
    tokens: { accessToken: 'access-1', refreshToken: 'refresh-1' },
    onTokensRefreshed: async () => {},
    onRefreshRejected: async () => {},
  });
  const fields = { id: 'media-1', purpose: 'progress' } as const;
  return transferApi.POST('/media', createMultipartOptions(fields, file as Blob));
}

test("sends a stored photo's bytes as a file part", async () => {
  const requests = installPhoneNetworking([CREATED]);

  await uploadStoredPhoto();

  expect(requests[0]?.body.toString()).toContain('name="file"; filename="media-1.jpg"');
  expect(requests[0]?.body.includes(JPEG_BYTES)).toBe(true);
});

test("declares the body's boundary in Content-Type", async () => {
  const requests = installPhoneNetworking([CREATED]);

  await uploadStoredPhoto();

  const boundary = requests[0]?.body.toString().match(/^--(.+)\r\n/)?.[1];
  expect(requests[0]?.headers.get('Content-Type')).toBe(
    `multipart/form-data; boundary=${boundary}`,
  );
});

test("parses Expo's response, which is not an instance of Response", async () => {
  installPhoneNetworking([CREATED]);

  const { data } = await uploadStoredPhoto();

  expect(data).toEqual(CREATED.json);
});

test('sends the photo again after a token refresh', async () => {
  const requests = installPhoneNetworking([
    { status: 401, json: {} },
    { status: 200, json: { accessToken: 'access-2', refreshToken: 'refresh-2' } },
    CREATED,
  ]);

  await uploadStoredPhoto();

  expect(requests[2]?.headers.get('Authorization')).toBe('Bearer access-2');
  expect(requests[2]?.body.includes(JPEG_BYTES)).toBe(true);
});

test("cannot send React Native's {uri, name, type} part", async () => {
  installPhoneNetworking([CREATED]);

  const upload = uploadFile({ uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' });

  await expect(upload).rejects.toHaveProperty(
    'cause.message',
    'Unsupported FormDataPart implementation',
  );
});
