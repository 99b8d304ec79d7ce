import {MAX_SEARCH_RESULTS, type Position, wordsOf} from '@hitoiki/domain';

import type {Context} from '../context';
import {circle, widen} from './circles';
import type {Hit} from './store';

const FIRST_RADIUS_M = 300;
const LAST_RADIUS_M = 100_000;

/**
 * Common words, such as 喫煙所, are quickest to find in widening circles. When
 * a circle holds plenty of spots and none matches, the words are rare here,
 * and the text index is the quicker way.
 */
export async function searchText(
  {stores: {search}}: Context,
  text: string,
  centre: Position,
): Promise<Hit[]> {
  const words = wordsOf(text);
  const limit = MAX_SEARCH_RESULTS;

  let radiusM = FIRST_RADIUS_M;
  while (radiusM <= LAST_RADIUS_M) {
    const nearby = {...circle(centre, radiusM), limit};
    const hits = await search.nearest({...nearby, words});
    if (hits.length === limit) return hits;
    const isRareHere =
      hits.length === 0 && (await search.nearest(nearby)).length === limit;
    if (isRareHere) break;
    radiusM = widen(radiusM, hits.length, limit);
  }
  return search.nearest({centre, words, limit});
}
