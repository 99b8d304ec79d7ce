import {type Report, type ReportInput, toIsoTime} from '@hitoiki/domain';

import type {Context} from '../context';
import {contribute, type Sender} from '../contributions/rules';
import {found} from '../refusal';
import {lockVisibleSpot} from '../spots/read';
import {newRemark} from '../spots/record';
import {countsTowardHiding, hasEnoughReportsToHide} from './autoHide';
import type {ReportRecord} from './store';

export function publicReport(record: ReportRecord): Report {
  const {id, spotId, commentId, reason, note, state} = record;
  const createdAt = toIsoTime(record.createdAt);
  return {id, spotId, commentId, reason, note, state, createdAt};
}

export function fileReport(
  context: Context,
  sender: Sender,
  spotId: string,
  input: ReportInput,
): Promise<Report> {
  const {userId} = sender;
  const {commentId, reason} = input;

  return contribute(context, sender, {
    kind: 'report',
    async findEqual(tx) {
      const open = await tx.reports.findOpen(
        {spotId, commentId},
        userId,
        reason,
      );
      return open && publicReport(open);
    },
    async make(tx, now) {
      const spot = await lockVisibleSpot(tx, spotId);
      if (commentId) {
        const comments = await tx.comments.find([commentId]);
        found(
          comments.find(comment => comment.spotId === spotId),
          'comment',
        );
      }

      const report: ReportRecord = {
        ...newRemark(spotId, userId, now),
        ...input,
        state: 'open',
      };
      await tx.reports.insert(report);
      if (
        countsTowardHiding(report) &&
        (await hasEnoughReportsToHide(tx, spotId))
      ) {
        await tx.spots.update({...spot, hiddenBy: 'reports', updatedAt: now});
      }
      return publicReport(report);
    },
  });
}
