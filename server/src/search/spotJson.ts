import {LRUCache} from 'lru-cache';

import {toListedSpot} from '@hitoiki/domain';

import type {Context} from '../context';
import {byId, readSpots} from '../spots/read';
import {isVisible, publicSpot} from '../spots/record';
import {isDue} from '../votes/judge';
import type {Hit} from './store';

interface Entry {
  revision: string;
  recountAt: number | null;
  json: string;
}

const MAX_CHARACTERS = 16_000_000;

/**
 * Turns hits into a JSON list, and remembers each spot's text. It cannot show
 * an old count: text is reused only for the revision that the search has just
 * read from the database, and only until the first of its votes expires.
 */
export function createSpotListWriter(context: Context) {
  const cache = new LRUCache<string, Entry>({
    maxSize: MAX_CHARACTERS,
    sizeCalculation: entry => entry.json.length,
  });

  return async (hits: Hit[]): Promise<string> => {
    const now = context.clock.now();
    const known = hits.map(({id, revision}) => {
      const entry = cache.get(id);
      const isCurrent = entry?.revision === revision && !isDue(entry, now);
      return isCurrent ? entry.json : undefined;
    });

    const missingIds = hits.filter((_, i) => !known[i]).map(hit => hit.id);
    const read = byId((await readSpots(context, missingIds)).filter(isVisible));
    const write = ({id, revision}: Hit) => {
      const spot = read.get(id);
      if (!spot) return undefined;
      const json = JSON.stringify(toListedSpot(publicSpot(spot)));
      cache.set(id, {revision, recountAt: spot.recountAt, json});
      return json;
    };

    const texts = hits.map((hit, i) => known[i] ?? write(hit));
    return `[${texts.filter(Boolean).join()}]`;
  };
}
