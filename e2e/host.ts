// Gives a test a content host of its own, so that its faults disturb no other test.
import { test as base, type BrowserContext } from '@playwright/test';
import { runHost, type RunningHost } from '../host/testing/runHost';
import { hostUrl } from '../tools/lib/testPorts';

/** Sends the app's requests for the shared host to another one. */
export const redirectHost = (context: BrowserContext, host: RunningHost) =>
  context.route(`${hostUrl}/**`, (route) =>
    route.continue({ url: route.request().url().replace(hostUrl, host.url) }),
  );

/** A test that takes `host` can call `await host.set({ status: 503, only: 'audio' })`. */
export const test = base.extend<{ host: RunningHost }>({
  host: async ({ context }, provide) => {
    const host = await runHost();
    await redirectHost(context, host);
    await provide(host);
    await host.stop();
  },
});
