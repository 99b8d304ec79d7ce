import {type Clock, SIGN_IN_CODE_DIGITS} from '@hitoiki/domain';

import type {Mail, Mailer} from '../../server/src/accounts/mailer';
import type {MailedCode} from '../controls';

export interface MovableClock extends Clock {
  offsetMs: number;
  advance(ms: number): void;
}

export function movableClock(base: Clock): MovableClock {
  const clock: MovableClock = {
    offsetMs: 0,
    now: () => base.now() + clock.offsetMs,
    advance(ms) {
      clock.offsetMs += ms;
    },
  };
  return clock;
}

export interface Outbox extends Mailer {
  /** Newest first. */
  codes: MailedCode[];
}

export function createOutbox(): Outbox {
  const codes: MailedCode[] = [];
  return {
    codes,
    async send({to, text}: Mail) {
      codes.unshift({to, code: text.slice(0, SIGN_IN_CODE_DIGITS)});
    },
  };
}
