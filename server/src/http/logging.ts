import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

import {withoutQuery} from '../database/errors';

/** Logs the route's pattern, as a real address may say where someone is. */
export function logRequests(log: Logger): RequestHandler {
  return (req, res, next) => {
    const startedAt = performance.now();
    res.once('finish', () =>
      log.info({
        method: req.method,
        route: (req.route as {path: string} | undefined)?.path,
        status: res.statusCode,
        ms: Math.round(performance.now() - startedAt),
      }),
    );
    next();
  };
}

/** Leaves out the message, which may quote an address or a position. */
export function loggable(error: unknown) {
  const {name, code, stack} = Object(
    withoutQuery(error),
  ) as NodeJS.ErrnoException;
  return {name, code, frames: stack?.match(/(?<=^ {4}at ).+/gm)};
}
