import {program} from 'commander';

import {systemClock} from '@hitoiki/domain';

import {setModerator, setSuspended} from './accounts/rules';
import type {Context} from './context';
import {runDailyJob} from './dailyJob/rules';
import {createDrizzleStores} from './database/drizzleStores';
import {migrateDatabase} from './database/migrations';
import {exitWithMessage} from './exitWithMessage';
import {importCommand} from './imports/command';
import {withDatabase, withMigratedDatabase} from './withDatabase';

interface Revocable {
  revoke?: boolean;
}

const run = (command: (context: Context) => Promise<string>) =>
  withMigratedDatabase(async pool => {
    const stores = createDrizzleStores(pool);
    console.log(await command({stores, clock: systemClock}));
  });

program.name('admin').description('Looks after the database at DATABASE_URL.');

program
  .command('migrate')
  .description('bring the database up to date')
  .action(async () => {
    await withDatabase(migrateDatabase);
    console.log('The database is up to date.');
  });

program
  .command('recompute')
  .description('run the daily job now')
  .action(() =>
    run(async context => `Spots recounted: ${await runDailyJob(context)}`),
  );

program
  .command('moderator <email>')
  .description('make an account a moderator')
  .option('--revoke', 'take the role away')
  .action((email: string, {revoke}: Revocable) =>
    run(async context => {
      await setModerator(context, email, !revoke);
      return `${email} is ${revoke ? 'no longer' : 'now'} a moderator.`;
    }),
  );

program
  .command('suspend <email-or-id>')
  .description('sign an account out, keep it out and remove its votes')
  .option('--revoke', 'let the account sign in again')
  .action((account: string, {revoke}: Revocable) =>
    run(async context => {
      await setSuspended(context, account, !revoke);
      return `${account} is ${revoke ? 'no longer' : 'now'} suspended.`;
    }),
  );

program.addCommand(importCommand);

program.parseAsync().catch(exitWithMessage);
