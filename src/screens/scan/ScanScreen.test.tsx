import { createTestContext, type TestContextOptions } from '@test/createTestContext';
import { addTextScan, createLabelRoutes } from '@test/factories/labelScans';
import { createBarcode, createProduct } from '@test/factories/products';
import { createErrorResponse } from '@test/fakeApi';
import { UNREADABLE_PHOTO_URI } from '@test/fakes/fakePhotos';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { ScanScreen } from './ScanScreen';

const LOOKUP_ROUTE = 'GET /products/barcode/{code}';

const mockGetPermission = jest.fn();
const mockRequestPermission = jest.fn();
const mockTakePicture = jest.fn();

jest.mock('expo-haptics');
jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  const { View } = jest.requireActual('react-native');
  return {
    useCameraPermissions: jest.requireActual('expo').createPermissionHook({
      getMethod: () => mockGetPermission(),
      requestMethod: () => mockRequestPermission(),
    }),
    CameraView: class CameraView extends Component {
      takePictureAsync = mockTakePicture;
      override render() {
        return <View testID="camera" {...this.props} />;
      }
    },
  };
});

function createPermission(status: string) {
  return { status, granted: status === 'granted', canAskAgain: status === 'undetermined' };
}

async function renderScanner({
  permission = 'granted',
  params,
  ...options
}: TestContextOptions & { permission?: string; params?: object } = {}) {
  mockGetPermission.mockResolvedValue(createPermission(permission));
  const context = await createTestContext({ routes: createLabelRoutes(), ...options });
  const navigation = await renderScreen(ScanScreen, context, params);
  if (permission === 'granted') await fireEvent(await screen.findByTestId('camera'), 'cameraReady');
  return { ...context, ...navigation };
}

function showBarcode(data: string, type = 'ean13') {
  return fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { type, data });
}

async function enterBarcode(text: string) {
  await pressButton('Enter barcode');
  await fireEvent.changeText(screen.getByPlaceholderText('8, 12 or 13 digits'), text);
  await pressButton('Look it up');
}

describe('barcode mode', () => {
  test.each([
    ['UPC-A on iOS', 'ean13', '412345678903', '0412345678903'],
    ['UPC-A on Android', 'upc_a', '412345678903', '0412345678903'],
    ['UPC-E', 'upc_e', '01234565', '0012345000065'],
    ['EAN-8', 'ean8', '01234565', '01234565'],
  ])('opens the product of %s', async (_format, type, data, barcode) => {
    const product = createProduct({ barcode });
    const { onNavigate } = await renderScanner({ products: [product] });

    await showBarcode(data, type);

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('Product', { productId: product.id }),
    );
  });

  test('gives one haptic and one lookup for a code that stays in view', async () => {
    const barcode = createBarcode();
    const { fakeApi } = await renderScanner();

    await showBarcode(barcode);
    await pressButton('Scan again');
    await showBarcode(barcode);

    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(fakeApi.getRequests(LOOKUP_ROUTE)).toHaveLength(1);
  });

  test('ignores a misread with a wrong check digit', async () => {
    await renderScanner();

    await showBarcode('2990000000018');

    expect(impactAsync).not.toHaveBeenCalled();
  });

  test('does not open the product of a cancelled lookup', async () => {
    const product = createProduct();
    const { fakeApi, onNavigate } = await renderScanner({ products: [product] });
    const sendResponse = fakeApi.delayNextResponse(LOOKUP_ROUTE);
    await showBarcode(product.barcode!);

    await pressButton('Cancel');
    sendResponse();

    expect(await screen.findByText(product.name)).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
  });

  test('offers to submit an unknown barcode', async () => {
    const barcode = createBarcode();
    const { onNavigate } = await renderScanner();
    await showBarcode(barcode);

    await pressButton('Submit this product');

    expect(onNavigate).toHaveBeenCalledWith('SubmitProduct', { barcode });
  });

  test('reports a server failure as such', async () => {
    const routes = { [LOOKUP_ROUTE]: () => createErrorResponse(500, 'internal-error') };
    await renderScanner({ routes });

    await showBarcode(createBarcode());

    expect(await screen.findByText('We couldn’t look that up')).toBeOnTheScreen();
  });

  test('opens the product if the connection returns under the offline sheet', async () => {
    const product = createProduct();
    const { setOnline, onNavigate } = await renderScanner({ products: [product] });
    setOnline(false);
    await showBarcode(product.barcode!);
    await screen.findByText('Offline, will look up when connected');

    setOnline(true);

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('Product', { productId: product.id }),
    );
  });
});

describe('manual entry', () => {
  test('accepts spaces and hyphens', async () => {
    const product = createProduct({ barcode: '0412345678903' });
    const { onNavigate } = await renderScanner({ permission: 'denied', products: [product] });

    await enterBarcode(' 4 12345-67890 3 ');

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('Product', { productId: product.id }),
    );
  });

  test.each([
    ['412345678904', /check digit/],
    ['1234567890', /That’s 10 digits/],
    ['4123456789O3', /only digits/],
  ])('keeps %s and names its fault', async (text, expectedMessage) => {
    await renderScanner();

    await enterBarcode(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('requests the permission only after the explanation', async () => {
    mockRequestPermission.mockResolvedValue(createPermission('granted'));
    await renderScanner({ permission: 'undetermined' });
    expect(mockRequestPermission).not.toHaveBeenCalled();

    await pressButton('Continue');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('links to the system settings when denied', async () => {
    const { services } = await renderScanner({ permission: 'denied' });

    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('starts when the member returns with the permission granted', async () => {
    const { services } = await renderScanner({ permission: 'denied' });
    mockGetPermission.mockResolvedValue(createPermission('granted'));

    await act(services.emitForeground);

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('restarts after a failure', async () => {
    await renderScanner();
    await fireEvent(screen.getByTestId('camera'), 'mountError');

    await pressButton('Try again');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    await renderScanner();

    await userEvent.press(screen.getByRole('switch', { name: 'Flashlight' }));

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });
});

describe('ingredients mode', () => {
  test('attaches an unknown barcode to the first photo only', async () => {
    mockTakePicture.mockResolvedValue({ uri: 'file:///cache/camera.jpg' });
    const barcode = createBarcode();
    const { getStores, onNavigate } = await renderScanner();
    await showBarcode(barcode);
    await pressButton('Score its ingredients');

    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Take photo', disabled: false });
    await pressButton('Take photo');

    await waitFor(() => expect(onNavigate).toHaveBeenCalledTimes(2));
    const scans = getStores().labelScans.state.getState();
    expect(scans.map((scan) => scan.barcode)).toEqual([undefined, barcode]);
  });

  test('ignores barcodes', async () => {
    await renderScanner({ params: { mode: 'ingredients' } });

    await showBarcode(createBarcode());

    expect(impactAsync).not.toHaveBeenCalled();
  });

  test('reports a failed capture', async () => {
    mockTakePicture.mockRejectedValue(new Error('Image could not be captured'));
    await renderScanner({ params: { mode: 'ingredients' } });

    await pressButton('Take photo');

    expect(await screen.findByText(/couldn’t take that photo/)).toBeOnTheScreen();
  });

  test('reports an unreadable file', async () => {
    const { services } = await renderScanner({ params: { mode: 'ingredients' } });
    const uris = [UNREADABLE_PHOTO_URI];
    services.photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'picked', uris });

    await pressButton('Choose photo');

    expect(await screen.findByText(/couldn’t open that photo/)).toBeOnTheScreen();
  });
});

describe('recent scans', () => {
  test('replaces an unknown barcode with the score of its list', async () => {
    const barcode = createBarcode();
    const context = await renderScanner();
    await showBarcode(barcode);
    await pressButton('Scan again');

    await act(() => addTextScan(context, { barcode }));

    expect(await screen.findByRole('button', { name: /Score 60/ })).toBeOnTheScreen();
    expect(screen.queryByText(/^New to us/)).not.toBeOnTheScreen();
  });

  test('clears both kinds of scan after a confirmation', async () => {
    const context = await renderScanner();
    await act(() => context.getStores().recentScans.lookUpBarcode(createBarcode()));
    await act(() => addTextScan(context));

    await pressButton('See all');
    await pressButton('Clear recent scans');
    await pressButton('Clear');

    expect(await screen.findByText('Scan your first bottle')).toBeOnTheScreen();
  });
});
