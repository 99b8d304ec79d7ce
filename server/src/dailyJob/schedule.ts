import type {Logger} from 'pino';

import {MINUTE_MS} from '@hitoiki/domain';

import type {Context} from '../context';
import {loggable} from '../http/logging';
import {runDailyJobIfDue} from './rules';

/**
 * Asks the database, now and every minute, whether the job is due. That also
 * catches up after downtime. The result stops the asking.
 */
export function scheduleDailyJob(context: Context, log: Logger) {
  async function check() {
    try {
      const recounted = await runDailyJobIfDue(context);
      if (recounted !== undefined) log.info({recounted}, 'daily job ran');
    } catch (error) {
      log.error({error: loggable(error)}, 'daily job failed');
    }
  }

  let checking = check();
  const timer = setInterval(() => {
    checking = checking.then(check);
  }, MINUTE_MS);

  return async () => {
    clearInterval(timer);
    await checking;
  };
}
