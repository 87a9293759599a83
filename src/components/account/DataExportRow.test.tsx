import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { createErrorResponse } from '@test/fakeApi';
import { renderWithApp } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { DataExportRow } from './DataExportRow';

async function openExportSheet() {
  const sendArchive = () => new Response('PK', { headers: { 'Content-Type': 'application/zip' } });
  const context = await createTestContext({ routes: { 'GET /me/export': sendArchive } });
  await renderWithApp(<DataExportRow />, context);
  await pressButton(/^Download my data/);
  return context;
}

test('passes the archive to the share sheet', async () => {
  const { services } = await openExportSheet();

  await pressButton('Get my file');

  await waitFor(() =>
    expect(services.shareFile).toHaveBeenCalledWith({
      fileName: 'curlprint-data.zip',
      mimeType: 'application/zip',
      content: expect.objectContaining({ byteLength: 2 }),
    }),
  );
});

test('shows why the download failed', async () => {
  const { fakeApi } = await openExportSheet();
  fakeApi.handleOnce('GET /me/export', () => createErrorResponse(429, 'rate-limited'));

  await pressButton('Get my file');

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});

test('shares nothing after a cancellation', async () => {
  const { fakeApi, services, queryClient } = await openExportSheet();
  const sendResponse = fakeApi.delayNextResponse('GET /me/export');
  await pressButton('Get my file');

  await pressButton('Cancel');
  sendResponse();

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(services.shareFile).not.toHaveBeenCalled();
});
