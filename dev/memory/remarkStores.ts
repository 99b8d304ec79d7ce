import type {ReportReason} from '@hitoiki/domain';

import type {ReportRecord, ReportTarget} from '../../server/src/reports/store';
import type {Remark} from '../../server/src/spots/store';
import type {FeatureStores} from '../../server/src/stores';
import type {Tables} from './tables';

const openOn =
  (target: ReportTarget, reasons: readonly ReportReason[]) =>
  (report: ReportRecord) =>
    report.state === 'open' &&
    report.spotId === target.spotId &&
    report.commentId === target.commentId &&
    reasons.includes(report.reason);

export function remarkStores({users, comments, suggestions, reports}: Tables) {
  function signed<Row extends Remark>(row: Row) {
    const [user] = users.where(({id}) => id === row.userId);
    const author = user ? {id: user.id, displayName: user.displayName} : null;
    return {...row, author};
  }

  return {
    comments: {
      insert: async comment => comments.insert(comment),
      find: async ids => comments.where(({id}) => ids.includes(id)).map(signed),
      on: async (spotId, {cursor = Infinity, limit}) =>
        comments
          .where({spotId, hidden: false})
          .filter(comment => comment.serial < cursor)
          .reverse()
          .slice(0, limit)
          .map(signed),
      hide: async id => comments.update({id}, {hidden: true}),
      async remove(id) {
        comments.remove({id});
        reports.remove({commentId: id});
      },
    },
    suggestions: {
      insert: async suggestion => suggestions.insert(suggestion),
      find: async id => suggestions.where({id})[0],
      open: async page => suggestions.page({state: 'open'}, page).map(signed),
      decide: async (id, decision) => suggestions.update({id}, decision),
    },
    reports: {
      insert: async report => reports.insert(report),
      find: async id => reports.where({id})[0],
      findOpen: async (target, userId, reason) =>
        reports
          .where(openOn(target, [reason]))
          .find(report => report.userId === userId),
      open: async page => reports.page({state: 'open'}, page).map(signed),
      async countReporters(target, reasons) {
        const ids = reports.where(openOn(target, reasons)).map(it => it.userId);
        return users.where(user => ids.includes(user.id) && !user.isSuspended)
          .length;
      },
      close: async (id, state) => reports.update({id}, {state}),
      closeAll: async (target, reasons, state) =>
        reports.update(openOn(target, reasons), {state}),
    },
  } satisfies Partial<FeatureStores>;
}
