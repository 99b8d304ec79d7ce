import {
  and,
  countDistinct,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNull,
  not,
} from 'drizzle-orm';

import type {ReportReason} from '@hitoiki/domain';

import {authorColumns, users} from '../accounts/tables';
import type {Database} from '../database/connection';
import type {ReportStore, ReportTarget} from './store';
import {reports} from './tables';

const isOpen = eq(reports.state, 'open');
const byReporter = eq(users.id, reports.userId);

const openOn = (target: ReportTarget, reasons: readonly ReportReason[]) =>
  and(
    isOpen,
    eq(reports.spotId, target.spotId),
    target.commentId
      ? eq(reports.commentId, target.commentId)
      : isNull(reports.commentId),
    inArray(reports.reason, reasons),
  );

export function drizzleReportStore(db: Database): ReportStore {
  return {
    async insert(report) {
      await db.insert(reports).values(report);
    },
    find: async id =>
      (await db.select().from(reports).where(eq(reports.id, id)))[0],
    async findOpen(target, userId, reason) {
      const [report] = await db
        .select()
        .from(reports)
        .where(and(openOn(target, [reason]), eq(reports.userId, userId)));
      return report;
    },
    open: ({cursor = 0, limit}) =>
      db
        .select({...getTableColumns(reports), author: authorColumns})
        .from(reports)
        .leftJoin(users, byReporter)
        .where(and(isOpen, gt(reports.serial, cursor)))
        .orderBy(reports.serial)
        .limit(limit),
    async countReporters(target, reasons) {
      const [row] = await db
        .select({count: countDistinct(users.id)})
        .from(reports)
        .innerJoin(users, byReporter)
        .where(and(openOn(target, reasons), not(users.isSuspended)));
      return row?.count ?? 0;
    },
    async close(id, state) {
      await db.update(reports).set({state}).where(eq(reports.id, id));
    },
    async closeAll(target, reasons, state) {
      await db.update(reports).set({state}).where(openOn(target, reasons));
    },
  };
}
