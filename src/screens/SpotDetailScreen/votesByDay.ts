import {VOTE_WINDOW_DAYS, type VoteHour, type VoteValue} from '@hitoiki/domain';

import {calendarDaysAgo} from '@/i18n/phrases';

export interface VoteDay extends Record<VoteValue, number> {
  daysAgo: number;
}

/** The device's calendar days that had votes, latest first. */
export function votesByDay(hours: VoteHour[], now: number): VoteDay[] {
  const days = new Map<number, VoteDay>();
  for (const {hour, usable, notUsable} of hours) {
    const daysAgo = calendarDaysAgo(hour, now);
    const day = days.get(daysAgo);
    days.set(daysAgo, {
      daysAgo,
      usable: usable + (day?.usable ?? 0),
      notUsable: notUsable + (day?.notUsable ?? 0),
    });
  }
  return [...days.values()]
    .filter(day => day.daysAgo <= VOTE_WINDOW_DAYS)
    .sort((a, b) => a.daysAgo - b.daysAgo);
}
