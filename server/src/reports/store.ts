import type {ReportInput, ReportReason, ReportState} from '@hitoiki/domain';

import type {PageRequest} from '../paging';
import type {Remark, Signed} from '../spots/store';

export interface ReportRecord extends Remark, ReportInput {
  state: ReportState;
}

/** A spot itself, or one comment on it. */
export type ReportTarget = Pick<ReportRecord, 'spotId' | 'commentId'>;

export interface ReportStore {
  insert(report: ReportRecord): Promise<void>;
  find(id: string): Promise<ReportRecord | undefined>;
  findOpen(
    target: ReportTarget,
    userId: string,
    reason: ReportReason,
  ): Promise<ReportRecord | undefined>;
  /** Oldest first. */
  open(page: PageRequest): Promise<Signed<ReportRecord>[]>;
  /** Users in good standing who have such a report open. */
  countReporters(
    target: ReportTarget,
    reasons: ReportReason[],
  ): Promise<number>;
  close(id: string, state: ReportState): Promise<void>;
  closeAll(
    target: ReportTarget,
    reasons: readonly ReportReason[],
    state: ReportState,
  ): Promise<void>;
}
