import {MAX_SEARCH_RESULTS, type Position, wordsOf} from '@hitoiki/domain';

import type {Context} from '../context';
import {readListings} from '../spots/read';
import {circle, widen} from './circles';
import type {Matches} from './store';

const FIRST_RADIUS_M = 300;
const LAST_RADIUS_M = 100_000;

/**
 * Common words, such as 喫煙所, are quickest to find in widening circles. When
 * a circle holds plenty of spots and none matches, the words are rare here,
 * and the text index is the quicker way.
 */
async function nearestWithWords(
  {stores: {search}, clock}: Context,
  words: string[],
  centre: Position,
): Promise<Matches> {
  const limit = MAX_SEARCH_RESULTS;
  const wanted = {limit, now: clock.now()};

  let radiusM = FIRST_RADIUS_M;
  while (radiusM <= LAST_RADIUS_M) {
    const nearby = {...wanted, ...circle(centre, radiusM), onlyIfFull: true};
    const matches = await search.withWordsNearby({...nearby, words});
    if (matches.count === limit) return matches;
    const isRareHere =
      matches.count === 0 && (await search.inArea(nearby)).count === limit;
    if (isRareHere) break;
    radiusM = widen(radiusM, matches.count, limit);
  }
  return search.withWordsAnywhere({...wanted, centre, words});
}

export async function searchText(
  context: Context,
  text: string,
  centre: Position,
) {
  const {listings} = await nearestWithWords(context, wordsOf(text), centre);
  return {spots: await readListings(context, listings)};
}
