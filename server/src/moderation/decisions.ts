import {
  type Report,
  REPORT_REASONS,
  type Suggestion,
  type Verdict,
} from '@hitoiki/domain';

import {lockUser} from '../accounts/lockUser';
import {findComment} from '../comments/rules';
import type {Context} from '../context';
import {found, Refusal} from '../refusal';
import {
  countsTowardHiding,
  hasEnoughReportsToHide,
  HIDING_REASONS,
} from '../reports/autoHide';
import {publicReport} from '../reports/rules';
import {lockAnySpot} from '../spots/read';
import {isVisible} from '../spots/record';
import {afterChanges} from '../spots/rules';
import type {FeatureStores} from '../stores';
import {publicSuggestion} from '../suggestions/rules';

/** Decisions on a spot's items take turns, so the second finds it decided. */
async function lockOpenItem<Item extends {spotId: string; state: string}>(
  tx: FeatureStores,
  find: () => Promise<Item | undefined>,
) {
  const spot = await lockAnySpot(tx, found(await find(), 'item').spotId);
  const item = found(await find(), 'item');
  if (item.state !== 'open') {
    throw new Refusal('alreadyDecided', `This item is already ${item.state}.`);
  }
  return {spot, item};
}

export function decideSuggestion(
  {stores, clock}: Context,
  id: string,
  verdict: Verdict,
  moderatorId: string,
): Promise<Suggestion> {
  return stores.transaction(async tx => {
    await lockUser(tx, moderatorId);
    const {spot, item} = await lockOpenItem(tx, () => tx.suggestions.find(id));
    if (verdict === 'apply') {
      await tx.spots.update(afterChanges(spot, item.changes, clock.now()));
    }
    const state = verdict === 'apply' ? 'applied' : 'rejected';
    await tx.suggestions.decide(id, {state, resolvedBy: moderatorId});
    return publicSuggestion({...item, state});
  });
}

export function decideReport(
  {stores, clock}: Context,
  id: string,
  verdict: Verdict,
): Promise<Report> {
  return stores.transaction(async tx => {
    const {spot, item} = await lockOpenItem(tx, () => tx.reports.find(id));
    const state = verdict === 'apply' ? 'resolved' : 'dismissed';
    await tx.reports.close(id, state);

    const comesBack =
      state === 'dismissed' &&
      spot.hiddenBy === 'reports' &&
      countsTowardHiding(item) &&
      !(await hasEnoughReportsToHide(tx, spot.id));
    if (comesBack) {
      await tx.spots.update({...spot, hiddenBy: null, updatedAt: clock.now()});
    }
    return publicReport({...item, state});
  });
}

export function hideSpot({stores, clock}: Context, spotId: string) {
  return stores.transaction(async tx => {
    const spot = await lockAnySpot(tx, spotId);
    await tx.spots.update({
      ...spot,
      hiddenBy: 'moderator',
      updatedAt: clock.now(),
    });
    const target = {spotId, commentId: null};
    await tx.reports.closeAll(target, REPORT_REASONS, 'resolved');
  });
}

export function restoreSpot({stores, clock}: Context, spotId: string) {
  return stores.transaction(async tx => {
    const spot = await lockAnySpot(tx, spotId);
    if (isVisible(spot)) return;
    await tx.spots.update({...spot, hiddenBy: null, updatedAt: clock.now()});
    // Left open, they would let one more report hide the spot again.
    const target = {spotId, commentId: null};
    await tx.reports.closeAll(target, HIDING_REASONS, 'dismissed');
  });
}

export function hideComment({stores}: Context, commentId: string) {
  return stores.transaction(async tx => {
    const {spotId} = await findComment(tx, commentId);
    await lockAnySpot(tx, spotId);
    await tx.comments.hide(commentId);
    await tx.reports.closeAll({spotId, commentId}, REPORT_REASONS, 'resolved');
  });
}
