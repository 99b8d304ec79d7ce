import express, {type RequestHandler} from 'express';
import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';

import {Refusal} from '../refusal';

// Generous, because a carrier puts many phones behind one address.
const REQUESTS_PER_MINUTE = 3000;

export const MAX_BODY_KB = 32;

export const parseJsonBodies = express.json({limit: `${MAX_BODY_KB}kb`});

/** A stored reply could show a vote that has since expired. */
export const neverCache: RequestHandler = (_req, res, next) => {
  res.set('Cache-Control', 'no-store');
  next();
};

export function limitRequests(): RequestHandler {
  const limiter = new RateLimiterMemory({
    points: REQUESTS_PER_MINUTE,
    duration: 60,
  });
  return async (req, _res, next) => {
    await limiter.consume(req.ip ?? '').catch((usage: RateLimiterRes) => {
      throw new Refusal('tooManyRequests', 'Too many requests.', {
        retryAfterMs: usage.msBeforeNext,
      });
    });
    next();
  };
}
