import {Router} from 'express';

import {suggestionSchema} from '@hitoiki/domain';

import type {Context} from '../context';
import {requireSender} from '../http/callers';
import {idOf} from '../http/request';
import {validated} from '../refusal';
import {suggestEdit} from './rules';

export function suggestionRoutes(context: Context): Router {
  return Router().post('/spots/:id/suggestions', async (req, res) => {
    const sender = await requireSender(context, req);
    const input = validated(suggestionSchema, req.body);
    res.status(201).json(await suggestEdit(context, sender, idOf(req), input));
  });
}
