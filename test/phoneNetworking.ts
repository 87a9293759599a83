interface NativeRequest {
  url: string;
  headers: Headers;
  body: Buffer;
}

interface JsonResponse {
  status: number;
  json: unknown;
}

/**
 * Replaces Node's networking globals with the phone's, and answers Expo's `fetch` in its native
 * module with `responses`, in order. Returns the requests that reach the native module.
 */
export function installPhoneNetworking(responses: JsonResponse[]): NativeRequest[] {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  const FormData = installFormDataPatch(
    jest.requireActual('react-native/Libraries/Network/FormData').default,
  );
  Object.assign(globalThis, { FormData, Headers, Request, Response });

  const requests: NativeRequest[] = [];
  const { ExpoFetchModule } = jest.requireActual('expo/src/winter/fetch/ExpoFetchModule');

  ExpoFetchModule.NativeRequest = jest.fn(() => ({
    async start(url: string, init: { headers: string[][] }, body: Uint8Array | null) {
      const response = responses[requests.length];
      if (!response)
        throw new Error(`No response is defined for request ${requests.length}: ${url}`);
      requests.push({ url, headers: new Headers(init.headers), body: Buffer.from(body ?? []) });
      Object.assign(ExpoFetchModule.NativeResponse.prototype, {
        status: response.status,
        _rawHeaders: [['Content-Type', 'application/json']],
        text: async () => JSON.stringify(response.json),
      });
    },
  }));
  return requests;
}
