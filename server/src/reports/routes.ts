import {Router} from 'express';

import {reportSchema} from '@hitoiki/domain';

import type {Context} from '../context';
import {requireSender} from '../http/callers';
import {idOf} from '../http/request';
import {validated} from '../refusal';
import {fileReport} from './rules';

export function reportRoutes(context: Context): Router {
  return Router().post('/spots/:id/reports', async (req, res) => {
    const sender = await requireSender(context, req);
    const input = validated(reportSchema, req.body);
    res.status(201).json(await fileReport(context, sender, idOf(req), input));
  });
}
