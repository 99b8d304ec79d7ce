import {Router} from 'express';

import {voteSchema} from '@hitoiki/domain';

import type {Context} from '../context';
import {requireCaller} from '../http/callers';
import {idOf} from '../http/request';
import {validated} from '../refusal';
import {detailOf} from '../spots/detail';
import {castVote} from './rules';

export function voteRoutes(context: Context): Router {
  return Router().put('/spots/:id/vote', async (req, res) => {
    const caller = await requireCaller(context, req);
    const spotId = idOf(req);
    const {value} = validated(voteSchema, req.body);
    const spot = await castVote(context, {userId: caller.id, spotId}, value);
    res.json(await detailOf(context, caller, spot));
  });
}
