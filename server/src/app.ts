import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Logger} from 'pino';

import type {Mailer} from './accounts/mailer';
import {accountRoutes} from './accounts/routes';
import {commentRoutes} from './comments/routes';
import type {Context} from './context';
import {healthRoutes} from './dailyJob/routes';
import {eventRoutes} from './events/routes';
import {favouriteRoutes} from './favourites/routes';
import type {Geocoder} from './geocoding/geocoder';
import {geocodingRoutes} from './geocoding/routes';
import {compressReplies} from './http/compressReplies';
import {errorReplies, unknownRoute} from './http/errorReplies';
import {limitRequests, neverCache, parseJsonBodies} from './http/guards';
import {logRequests} from './http/logging';
import {moderationRoutes} from './moderation/routes';
import {reportRoutes} from './reports/routes';
import {searchRoutes} from './search/routes';
import {spotRoutes} from './spots/routes';
import {suggestionRoutes} from './suggestions/routes';
import {voteRoutes} from './votes/routes';

export interface AppParts extends Context {
  mailer: Mailer;
  geocoder?: Geocoder;
  log: Logger;
  proxyHops: number;
}

export function createApp(parts: AppParts): Express {
  const {mailer, geocoder, log, proxyHops, ...context} = parts;
  return express()
    .set('trust proxy', proxyHops)
    .disable('etag')
    .use(logRequests(log), helmet(), neverCache, limitRequests())
    .use(compressReplies, parseJsonBodies)
    .use(
      // Before the spot routes, which would read "search" as an id.
      searchRoutes(context),
      spotRoutes(context),
      voteRoutes(context),
      accountRoutes(context, mailer),
      favouriteRoutes(context),
      commentRoutes(context),
      suggestionRoutes(context),
      reportRoutes(context),
      moderationRoutes(context),
      geocodingRoutes(context, geocoder),
      eventRoutes(context),
      healthRoutes(context),
    )
    .use(unknownRoute)
    .use(errorReplies(log));
}
