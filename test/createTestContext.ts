import type { HairProfile, Product, User } from '@/api/schema';
import { createAppContext, type AppContext } from '@/appContext';

import { createProfile, createUser } from './factories/users';
import { createFakeApi, TEST_PASSWORD, type FakeApi, type Routes } from './fakeApi';
import { createFakeDeviceServices, type FakeDeviceServices } from './fakeDeviceServices';

export interface TestContextOptions {
  status?: 'member' | 'guest' | 'signedOut';
  /** Is registered with the fake API whatever the `status`. */
  user?: User;
  profile?: HairProfile | null;
  products?: Product[];
  routes?: Routes;
}

const startedContexts: AppContext[] = [];

afterEach(() => {
  for (const context of startedContexts.splice(0)) context.stop();
});

/** Starts the real app context on a fake API and fake device, and awaits its first sync. */
export async function createTestContext({
  status = 'member',
  user = createUser(),
  profile = createProfile(),
  products = [],
  routes = {},
}: TestContextOptions = {}) {
  const fakeApi = createFakeApi();
  fakeApi.addMember(user, profile);
  fakeApi.setRoutes(routes);
  products.forEach(fakeApi.setProduct);

  const context = await startContext(fakeApi, createFakeDeviceServices({ fetch: fakeApi.fetch }));
  if (status === 'guest') await context.auth.continueAsGuest();
  if (status === 'member')
    await context.auth.signIn({ email: user.email, password: TEST_PASSWORD });
  await context.synchronizeData();
  return context;
}

/** Simulates closing the app and launching it again on the same device. */
export async function restartContext(previousContext: TestContext) {
  previousContext.stop();
  const context = await startContext(previousContext.fakeApi, previousContext.services);
  await context.synchronizeData();
  return context;
}

async function startContext(fakeApi: FakeApi, services: FakeDeviceServices) {
  const context = createAppContext(services);
  const { queries, mutations } = context.queryClient.getDefaultOptions();
  // Errors show at once, and no garbage-collection timer outlives the test.
  context.queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  startedContexts.push(context);
  await context.start();

  return {
    ...context,
    services,
    fakeApi,
    getStores: () => context.account.getState().stores,
    setOnline(isOnline: boolean) {
      fakeApi.setOffline(!isOnline);
      services.emitNetworkChange(isOnline);
    },
  };
}

export type TestContext = Awaited<ReturnType<typeof startContext>>;
