import {setTimeout as sleep} from 'node:timers/promises';

import type {RequestHandler} from 'express';

import type {ErrorReply} from '@hitoiki/domain';

import type {Network} from '../controls';

const SLOW_MS = 3000;

/** Stands between the app and the API, and behaves as the chosen network. */
export function faults(network: () => Network): RequestHandler {
  return async (req, res, next) => {
    switch (network()) {
      case 'offline':
        req.socket.destroy();
        return;
      case 'failing':
        res.status(500).json({
          error: {code: 'internal', message: 'The network is set to fail.'},
        } satisfies ErrorReply);
        return;
      case '401':
        delete req.headers.authorization;
        break;
      case 'slow':
        await sleep(SLOW_MS);
    }
    next();
  };
}
