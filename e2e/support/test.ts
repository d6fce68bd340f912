import { test as base, expect } from '@playwright/test';
import { PREVIEW_URL } from '../../scripts/previewConfig.mjs';
import { createAppDriver, type AppDriver } from './appDriver';

/** Every test fails on an uncaught page error and on a request to any origin but the preview's. */
export const test = base.extend<{ app: AppDriver }>({
  context: async ({ context }, provide) => {
    const pageErrors: string[] = [];
    const externalUrls: string[] = [];
    context.on('weberror', (webError) => pageErrors.push(String(webError.error())));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== PREVIEW_URL) externalUrls.push(url.href);
    });

    await provide(context);

    expect(pageErrors, 'uncaught page errors').toEqual([]);
    expect(externalUrls, `requests outside ${PREVIEW_URL}`).toEqual([]);
  },
  app: ({ page }, provide) => provide(createAppDriver(page)),
});

export { expect };
