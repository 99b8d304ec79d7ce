import {pino} from 'pino';

import {systemClock} from '@hitoiki/domain';

import {smtpMailer} from './accounts/mailer';
import {createApp} from './app';
import {scheduleDailyJob} from './dailyJob/schedule';
import {connect, REQUEST_QUERY_TIMEOUT_MS} from './database/connection';
import {createDrizzleStores} from './database/drizzleStores';
import {requireMigrated} from './database/migrations';
import {exitWithMessage} from './exitWithMessage';
import {nominatimGeocoder} from './geocoding/nominatim';
import {listen} from './http/listen';
import {readSettings, serverSettings} from './settings';

async function main() {
  const settings = readSettings(serverSettings);
  const log = pino({level: settings.LOG_LEVEL});
  const pool = await connect(settings.DATABASE_URL, REQUEST_QUERY_TIMEOUT_MS);
  await requireMigrated(pool);

  const context = {stores: createDrizzleStores(pool), clock: systemClock};
  const app = createApp({
    ...context,
    log,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    geocoder: settings.GEOCODER_URL
      ? nominatimGeocoder(settings.GEOCODER_URL)
      : undefined,
    proxyHops: settings.TRUST_PROXY,
  });
  const server = await listen(app, settings.PORT, settings.HOST);
  const stopDailyJob = scheduleDailyJob(context, log);
  log.info({port: server.port}, 'listening');

  await new Promise(stop => process.once('SIGTERM', stop).once('SIGINT', stop));
  log.info('stopping');
  await Promise.all([server.close(), stopDailyJob()]);
  await pool.end();
}

main().catch(exitWithMessage);
