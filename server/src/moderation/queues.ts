import {
  fieldsOf,
  type ModeratedSpot,
  type Page,
  type QueuedReport,
  type QueuedSuggestion,
} from '@hitoiki/domain';

import {publicComment} from '../comments/rules';
import type {Context} from '../context';
import {readPage} from '../paging';
import {found} from '../refusal';
import {publicReport} from '../reports/rules';
import type {Remark, Signed, SpotRecord} from '../spots/store';
import type {FeatureStores} from '../stores';
import {publicSuggestion} from '../suggestions/rules';

function moderatedSpot(spot: SpotRecord): ModeratedSpot {
  return {id: spot.id, ...fieldsOf(spot), hiddenBy: spot.hiddenBy};
}

/** Returns a function that gives any of the remarks' spot and author. */
async function loadBackground(stores: FeatureStores, remarks: Remark[]) {
  const spots = await stores.spots.find(remarks.map(it => it.spotId));
  return ({spotId, author}: Signed<Remark>) => ({
    spot: moderatedSpot(
      found(
        spots.find(({id}) => id === spotId),
        'spot',
      ),
    ),
    author,
  });
}

export async function openSuggestions(
  {stores}: Context,
  cursor?: number,
): Promise<Page<QueuedSuggestion>> {
  const page = await readPage(cursor, part => stores.suggestions.open(part));
  const backgroundOf = await loadBackground(stores, page.items);
  const items = page.items.map(suggestion => ({
    ...publicSuggestion(suggestion),
    ...backgroundOf(suggestion),
  }));
  return {...page, items};
}

export async function openReports(
  {stores}: Context,
  cursor?: number,
): Promise<Page<QueuedReport>> {
  const page = await readPage(cursor, part => stores.reports.open(part));
  const backgroundOf = await loadBackground(stores, page.items);
  const commentIds = page.items.flatMap(report => report.commentId ?? []);
  const comments = (await stores.comments.find(commentIds)).map(publicComment);
  const items = page.items.map(report => ({
    ...publicReport(report),
    ...backgroundOf(report),
    comment: comments.find(({id}) => id === report.commentId) ?? null,
  }));
  return {...page, items};
}

export async function hiddenSpots(
  {stores}: Context,
  cursor?: number,
): Promise<Page<ModeratedSpot>> {
  const page = await readPage(cursor, part => stores.spots.hidden(part));
  return {...page, items: page.items.map(moderatedSpot)};
}
