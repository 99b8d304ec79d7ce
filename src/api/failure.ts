import {isAxiosError} from 'axios';

import {ERROR_STATUS, type ErrorCode, type ErrorReply} from '@hitoiki/domain';

export type Failure = ErrorCode | 'offline' | 'timeout';

const GATEWAY_STATUSES = [502, 503, 504];

export function failureOf(error: unknown): Failure {
  if (!isAxiosError<Partial<ErrorReply> | undefined>(error)) return 'internal';
  const {response} = error;
  if (!response) return error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';

  const code = response.data?.error?.code;
  if (code && code in ERROR_STATUS) return code;
  // A proxy answered in place of the server.
  return GATEWAY_STATUSES.includes(response.status) ? 'offline' : 'internal';
}

export function meansUnreachable(failure: Failure): boolean {
  return failure === 'offline' || failure === 'unavailable';
}
