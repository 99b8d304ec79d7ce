import {type BrowserContextOptions, chromium} from '@playwright/test';
import express from 'express';

import {Phone} from '../../e2e/support/Phone';
import {listen} from '../../server/src/http/listen';
import type {Stores} from '../../server/src/stores';
import {buildPreview} from '../preview/buildPreview';
import {createDevBackend} from '../server/devBackend';
import {chromiumOptions} from './chromium';

const PHONE: BrowserContextOptions = {
  viewport: {width: 390, height: 844},
  locale: 'en',
  timezoneId: 'Asia/Tokyo',
};

/** Opens the preview's production build in Chromium, outside any test. */
export async function withPhone(
  stores: Stores,
  options: BrowserContextOptions,
  work: (phone: Phone) => Promise<void>,
) {
  const preview = express.static(await buildPreview('production'));
  const {app} = createDevBackend({stores, empty: async () => {}}, preview);
  const listener = await listen(app, 0, '127.0.0.1');
  const browser = await chromium.launch(chromiumOptions);
  try {
    const page = await browser.newPage({...PHONE, ...options});
    await work(new Phone(page, `http://127.0.0.1:${listener.port}`));
  } finally {
    await browser.close();
    await listener.close(0);
  }
}
