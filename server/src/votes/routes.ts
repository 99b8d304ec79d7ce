import {Router} from 'express';

import {voteSchema} from '@hitoiki/domain';

import type {Context} from '../context';
import {requireCaller} from '../http/callers';
import {idOf} from '../http/request';
import {validated} from '../refusal';
import {readSpotDetail} from '../spots/detail';
import {castVote} from './rules';

export function voteRoutes(context: Context): Router {
  return Router().put('/spots/:id/vote', async (req, res) => {
    const caller = await requireCaller(context, req);
    const spotId = idOf(req);
    const {value} = validated(voteSchema, req.body);
    await castVote(context, {userId: caller.id, spotId}, value);
    res.json(await readSpotDetail(context, caller, spotId));
  });
}
