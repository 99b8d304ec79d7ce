import type {ErrorRequestHandler, RequestHandler} from 'express';
import type {Logger} from 'pino';

import {ERROR_STATUS, type ErrorReply, SECOND_MS} from '@hitoiki/domain';

import {isDatabaseAway} from '../database/errors';
import {Refusal} from '../refusal';
import {MAX_BODY_KB} from './guards';
import {loggable} from './logging';

export const unknownRoute: RequestHandler = () => {
  throw new Refusal('notFound', 'There is no such route.');
};

function asRefusal(cause: unknown): Refusal {
  if (cause instanceof Refusal) return cause;
  if (isDatabaseAway(cause)) {
    return new Refusal('unavailable', 'The database is unavailable.', {cause});
  }

  // Express marks what it cannot parse with a status.
  const {status = 500, message} = Object(cause) as Error & {status?: number};
  if (status === 413) {
    return new Refusal('bodyTooLarge', `The body is over ${MAX_BODY_KB} KB.`);
  }
  return status < 500
    ? new Refusal('invalidInput', `The request cannot be read: ${message}`)
    : new Refusal('internal', 'Something went wrong on our side.', {cause});
}

export function errorReplies(log: Logger): ErrorRequestHandler {
  return (error, _req, res, _next) => {
    const {code, message, particulars} = asRefusal(error);
    const {fields, retryAfterMs, cause} = particulars;
    if (cause) log.error({error: loggable(cause)}, code);
    if (retryAfterMs !== undefined) {
      const seconds = Math.max(1, Math.ceil(retryAfterMs / SECOND_MS));
      res.set('Retry-After', String(seconds));
    }
    res
      .status(ERROR_STATUS[code])
      .json({error: {code, message, fields}} satisfies ErrorReply);
  };
}
