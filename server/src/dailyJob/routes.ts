import {Router} from 'express';

import type {Context} from '../context';
import {readHealth} from './rules';

export function healthRoutes(context: Context): Router {
  return Router().get('/health', async (_req, res) => {
    res.json(await readHealth(context));
  });
}
