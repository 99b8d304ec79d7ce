import {connect} from '../server/src/database/connection';
import {createDrizzleStores} from '../server/src/database/drizzleStores';
import {migrateDatabase} from '../server/src/database/migrations';
import {exitWithMessage} from '../server/src/exitWithMessage';
import {emptyTables, ensureDatabase} from './database/databases';
import {serve} from './server/serve';

async function main() {
  const pool = await connect(await ensureDatabase('hitoiki_dev'));
  await migrateDatabase(pool);

  // Kept beside the data, whose times make sense only by this clock.
  await pool.query(
    'create table if not exists dev_clock (id serial, offset_ms float8)',
  );
  const {rows} = await pool.query<{offset_ms: number}>(
    'select offset_ms from dev_clock order by id desc limit 1',
  );

  const anySpot = await pool.query('select from spots limit 1');

  await serve(
    {
      stores: createDrizzleStores(pool),
      empty: () => emptyTables(pool),
      clockOffsetMs: rows[0]?.offset_ms,
      async saveClockOffset(ms) {
        await pool.query('insert into dev_clock (offset_ms) values ($1)', [ms]);
      },
    },
    {isNew: anySpot.rowCount === 0},
  );
}

main().catch(exitWithMessage);
