import {
  REPORTERS_TO_HIDE,
  type ReportInput,
  type ReportReason,
} from '@hitoiki/domain';

import type {FeatureStores} from '../stores';

export const HIDING_REASONS: ReportReason[] = ['closed', 'inappropriate'];

export function countsTowardHiding({reason, commentId}: ReportInput): boolean {
  return commentId === null && HIDING_REASONS.includes(reason);
}

export async function hasEnoughReportsToHide(
  tx: FeatureStores,
  spotId: string,
): Promise<boolean> {
  const spot = {spotId, commentId: null};
  const reporters = await tx.reports.countReporters(spot, HIDING_REASONS);
  return reporters >= REPORTERS_TO_HIDE;
}
