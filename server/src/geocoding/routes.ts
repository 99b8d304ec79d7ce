import {Router} from 'express';

import {positionSchema} from '@hitoiki/domain';

import type {Context} from '../context';
import {requireCaller} from '../http/callers';
import {queryOf} from '../http/request';
import {Refusal} from '../refusal';
import type {Geocoder} from './geocoder';

function refuse(cause?: unknown): never {
  throw new Refusal('noAddress', 'No address could be found.', {cause});
}

export function geocodingRoutes(context: Context, geocoder?: Geocoder): Router {
  return Router().get('/geocode/reverse', async (req, res) => {
    await requireCaller(context, req);
    const position = queryOf(req, positionSchema);
    const address = await geocoder?.addressAt(position).catch(refuse);
    res.json({address: address || refuse()});
  });
}
