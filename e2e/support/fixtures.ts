import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { test as base, type BrowserContext, expect } from '@playwright/test';

import { type AppDriver, createAppDriver } from './appDriver';
import { findChromiumPath } from './chromium';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createNetwork, type Network } from './network';

interface TestFixtures {
  app: AppDriver;
  /** The app on another device, with its own storage and `page`. */
  secondApp: AppDriver;
  camera: FakeCamera;
  network: Network;
  /** Uncaught errors of both apps. The test fails unless this is empty when it ends. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  workerCamera: FakeCamera;
}

export { expect };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  workerCamera: [
    async ({}, use, { project, workerIndex }) => {
      mkdirSync(project.outputDir, { recursive: true });
      await use(createFakeCamera(path.join(project.outputDir, `camera-${workerIndex}.y4m`)));
    },
    { scope: 'worker' },
  ],

  launchOptions: async ({ workerCamera }, use) => {
    await use({
      executablePath: findChromiumPath(),
      args: ['--disable-background-networking', '--disable-quic', ...workerCamera.chromiumArgs],
    });
  },

  pageErrors: async ({}, use) => {
    const errors: Error[] = [];
    await use(errors);
    expect(
      errors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  app: async ({ page, pageErrors }, use) => {
    collectPageErrors(page.context(), pageErrors);
    await use(createAppDriver(page));
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  },

  secondApp: async ({ browser, pageErrors }, use) => {
    const context = await browser.newContext();
    collectPageErrors(context, pageErrors);
    await use(createAppDriver(await context.newPage()));
    await context.close();
  },

  camera: async ({ workerCamera }, use) => {
    await use(workerCamera);
    workerCamera.hideBarcode();
  },

  network: ({ page }, use) => use(createNetwork(page)),
});

function collectPageErrors(context: BrowserContext, errors: Error[]) {
  context.on('weberror', (webError) => errors.push(webError.error()));
}
