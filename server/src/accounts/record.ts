import {randomInt, randomUUID} from 'node:crypto';

import {toIsoTime, type User} from '@hitoiki/domain';

import type {UserRecord} from './store';

/** Three accounts decide a status, so one mailbox gets one account. */
export function mailboxOf(email: string): string {
  return email.toLowerCase().replace(/(?<=.)\+.*@/, '@');
}

export function newUserRecord(email: string, now: number): UserRecord {
  return {
    id: randomUUID(),
    email,
    mailbox: mailboxOf(email),
    displayName: `Hitoiki ${randomInt(1000, 10_000)}`,
    hasChosenName: false,
    isModerator: false,
    isSuspended: false,
    analyticsConsent: false,
    ageNoticeAccepted: false,
    sessionsCount: 0,
    reviewPromptedAt: null,
    createdAt: now,
  };
}

export function ownProfile(record: UserRecord): User {
  return {
    id: record.id,
    email: record.email,
    displayName: record.displayName,
    hasChosenName: record.hasChosenName,
    isModerator: record.isModerator,
    analyticsConsent: record.analyticsConsent,
    ageNoticeAccepted: record.ageNoticeAccepted,
    sessionsCount: record.sessionsCount,
    reviewPromptedAt: record.reviewPromptedAt,
    createdAt: toIsoTime(record.createdAt),
  };
}
