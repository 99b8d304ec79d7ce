export interface DailyJobStore {
  /**
   * If the job is due, puts it off until `retryAt` and returns true. Of
   * callers at the same moment, only one succeeds.
   */
  claim(now: number, retryAt: number): Promise<boolean>;
  recordRun(run: {lastRanAt: number; dueAt: number}): Promise<void>;
  lastRanAt(): Promise<number | null>;
}
