import path from 'node:path';

import {systemClock} from '@hitoiki/domain';

import {exitWithMessage} from '../server/src/exitWithMessage';
import {createMemoryStores} from './memory/memoryStores';
import {seedSampleData} from './sample/seed';
import {withPhone} from './testing/withPhone';

const FOLDER = path.join(__dirname, '../docs/screens');

async function main() {
  const stores = createMemoryStores();
  await seedSampleData({stores, clock: systemClock});

  await withPhone(stores, {deviceScaleFactor: 2}, async phone => {
    async function take(name: string, onceShowing: string) {
      await phone.text(onceShowing).waitFor();
      await phone.page.waitForLoadState('networkidle');
      await phone.page.screenshot({path: path.join(FOLDER, `${name}.png`)});
    }

    await phone.launch();
    await take('map', 'Nearest usable');
    await phone.tap('Details');
    await take('verified', '60 days ago');
    await phone.tap('Back');
    await phone.pin('三丁目交差点').click();
    await phone.tap('Details');
    await take('warning', '60 days ago');
    await phone.launch({stored: {language: 'ja'}});
    await phone.tap('リスト');
    await take('list', '120 m');
  });
}

main().catch(exitWithMessage);
