import {Router} from 'express';

import {eventsSchema} from '@hitoiki/domain';

import type {Context} from '../context';
import {validated} from '../refusal';
import {recordEvents} from './rules';

export function eventRoutes(context: Context): Router {
  return Router().post('/events', async (req, res) => {
    await recordEvents(context, validated(eventsSchema, req.body).events);
    res.sendStatus(204);
  });
}
