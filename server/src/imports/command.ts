import {Command, Option} from 'commander';

import {SPOT_TYPES, systemClock} from '@hitoiki/domain';

import {withMigratedDatabase} from '../withDatabase';
import {importTransaction} from './drizzleStore';
import {readText} from './file';
import {readList} from './list';
import {
  addColumn,
  addWhere,
  FIELDS,
  type ListOptions,
  parseEncoding,
  parseSource,
} from './options';
import {BATCH_SIZE, importSpots} from './rules';

interface Options extends ListOptions {
  source: string;
  encoding: string;
  dryRun?: boolean;
}

function onProgress(step: string, done: number, total: number) {
  const tenths = (rows: number) => Math.floor((10 * rows) / total);
  if (total > BATCH_SIZE && tenths(done) > tenths(done - BATCH_SIZE)) {
    console.error(`${step} ${done} of ${total} rows`);
  }
}

async function runImport(file: string, options: Options) {
  const {source, encoding, dryRun} = options;
  const {candidates, leftOut, skipped, notes} = readList(
    await readText(file, encoding),
    options,
  );

  await withMigratedDatabase(async pool => {
    const run = {source, dryRun, now: systemClock.now(), onProgress};
    const {added, alreadyThere} = await importTransaction(pool, store =>
      importSpots(store, candidates, run),
    );
    notes.forEach(note => console.log(note));
    if (dryRun)
      console.log('Dry run: nothing was written. A real run would give:');
    console.log(
      `${added} added, ${alreadyThere} already there, ${leftOut} left out, ${skipped} skipped.`,
    );
  });
}

export const importCommand = new Command('import')
  .description('add the smoking spots of a published list')
  .argument('<file>', 'CSV, TSV, GeoJSON or Overpass JSON')
  .requiredOption(
    '--source <text>',
    'the credit that each spot shows; keep it the same in later runs',
    parseSource,
  )
  .option(
    '--where <column=value>',
    'take only such rows (may repeat)',
    addWhere,
  )
  .option(
    '--column <field=header>',
    `read a field from that column (may repeat): ${FIELDS.join(', ')}`,
    addColumn,
  )
  .addOption(
    new Option(
      '--type <type>',
      'for rows that state none; public unless given',
    ).choices(SPOT_TYPES),
  )
  .option('--encoding <name>', "the file's encoding", parseEncoding, 'utf-8')
  .option('--dry-run', 'report and count, but write nothing')
  .action(runImport);
