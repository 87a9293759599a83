import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

const mockSendEnvelope = jest.fn(async (_envelope: [unknown, [unknown, Sentry.Event][]]) => ({}));

// The real SDK runs, with a transport that sends nothing.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return { ...sentry, init: (options: object) => sentry.init({ ...options, transport }) };
});

const DSN = 'https://key@sentry.example.com/1';
const MARKER = 'private-marker';

// As in a release build. In development the SDK asks Metro to symbolicate each stack.
beforeAll(() => {
  Object.assign(globalThis, { __DEV__: false });
});

afterEach(async () => {
  Sentry.getIsolationScope().clear();
  await Sentry.close();
});

async function readSentEvents() {
  await Sentry.flush();
  return mockSendEnvelope.mock.calls.flatMap(([[, items]]) => items.map(([, event]) => event));
}

test('sends nothing without a DSN', async () => {
  createCrashReporter(undefined).reportError(new Error('Render failed'));

  expect(await readSentEvents()).toEqual([]);
});

test("sends an error's type and stack with the user id", async () => {
  const reporter = createCrashReporter(DSN);
  reporter.setUserId('user-1');

  reporter.reportError(new TypeError('Render failed'));

  const [event] = await readSentEvents();
  expect(event?.user).toEqual({ id: 'user-1' });
  expect(event?.exception?.values?.[0]?.type).toBe('TypeError');
  expect(event?.exception?.values?.[0]?.stacktrace?.frames?.length).toBeGreaterThan(0);
});

test('sends no user id after sign-out', async () => {
  const reporter = createCrashReporter(DSN);
  reporter.setUserId('user-1');
  reporter.setUserId(null);

  reporter.reportError(new Error('Render failed'));

  expect(await readSentEvents()).toEqual([expect.objectContaining({ user: {} })]);
});

test('sends the route template and status of a failed sync request', async () => {
  createCrashReporter(DSN).reportSyncFailure({ route: 'PUT /favorites/{productId}', status: 500 });

  const [event] = await readSentEvents();
  expect(event?.message).toBe('Sync request failed');
  expect(event?.tags).toEqual({ route: 'PUT /favorites/{productId}', status: '500' });
});

test.each([
  ['profile text in a message', new Error(`Invalid avoid term "${MARKER}"`)],
  ['a note in a thrown object', { note: MARKER }],
  ['a note in a thrown string', MARKER],
  ['a note in a cause', new Error('Save failed', { cause: new Error(MARKER) })],
  ['a search term in a URL', new Error(`GET https://api.example.com/products?q=${MARKER}`)],
  ['a photo path in a multiline message', new Error(`Cannot read\nfile:///photos/${MARKER}.jpg`)],
])('does not send %s', async (_description, error) => {
  createCrashReporter(DSN).reportError(error);

  expect(await readSentEvents()).toHaveLength(1);
  expect(JSON.stringify(mockSendEnvelope.mock.calls)).not.toContain(MARKER);
});

test('records no breadcrumbs, which a native crash report would include', () => {
  createCrashReporter(DSN);

  Sentry.addBreadcrumb({ type: 'http', data: { url: `/products?q=${MARKER}` } });

  expect(Sentry.getIsolationScope().getScopeData().breadcrumbs).toEqual([]);
});
