import {newSpotRecord} from '../spots/record';
import type {Candidate} from './candidate';
import type {ImportStore, Link} from './store';
import {findTwins} from './twins';

export const BATCH_SIZE = 500;

export interface Run {
  source: string;
  now: number;
  dryRun?: boolean;
  onProgress(step: 'Checked' | 'Wrote', done: number, total: number): void;
}

async function inBatches<Item>(
  items: Item[],
  work: (batch: Item[], done: number) => Promise<void>,
) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    await work(batch, start + batch.length);
  }
}

/** Sorts the rows that are new to the source into new spots and twins. */
async function plan(store: ImportStore, candidates: Candidate[], run: Run) {
  const met = new Set<string>();
  const additions: Candidate[] = [];
  const twins: Link[] = [];

  await inBatches(candidates, async (batch, done) => {
    const keys = batch.map(({key}) => key);
    for (const key of await store.knownKeys(run.source, keys)) met.add(key);
    const fresh = batch.filter(({key}) => !met.has(key) && met.add(key));

    const twinIds = await findTwins(
      fresh.map(({fields}) => fields),
      cells => store.neighbours(run.source, cells),
    );
    fresh.forEach((candidate, index) => {
      const spotId = twinIds[index];
      if (spotId) twins.push({key: candidate.key, spotId});
      else additions.push(candidate);
    });
    run.onProgress('Checked', done, candidates.length);
  });
  return {additions, twins};
}

/** Only ever adds, so no edit is undone and no hidden spot comes back. */
export async function importSpots(
  store: ImportStore,
  candidates: Candidate[],
  run: Run,
) {
  const {source, now} = run;
  const {additions, twins} = await plan(store, candidates, run);
  const added = additions.length;

  if (!run.dryRun) {
    await inBatches(additions, async (batch, done) => {
      const rows = batch.map(({key, fields}) => ({
        key,
        spot: newSpotRecord(fields, {source}, now),
      }));
      await store.insertSpots(rows.map(({spot}) => spot));
      await store.insertLinks(
        source,
        rows.map(({key, spot}) => ({key, spotId: spot.id})),
      );
      run.onProgress('Wrote', done, added);
    });
    // Remembered too, or renaming or moving a spot would let its twin in.
    await inBatches(twins, batch => store.insertLinks(source, batch));
    if (added > 0) await store.refreshStatistics();
  }
  return {added, alreadyThere: candidates.length - added};
}
