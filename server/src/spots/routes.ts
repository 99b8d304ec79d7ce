import {Router} from 'express';

import {newSpotSchema, spotChangesSchema} from '@hitoiki/domain';

import type {Context} from '../context';
import {callerOf, requireCaller, requireSender} from '../http/callers';
import {idOf} from '../http/request';
import {sendSpotList} from '../http/sendSpotList';
import {validated} from '../refusal';
import {detailOf} from './detail';
import {findSpotAs} from './read';
import {editOwnSpot, listOwnSpots, postSpot} from './rules';

export function spotRoutes(context: Context): Router {
  return Router()
    .get('/spots/:id', async (req, res) => {
      const caller = await callerOf(context, req);
      const spot = await findSpotAs(context, caller, idOf(req));
      res.json(await detailOf(context, caller, spot));
    })
    .post('/spots', async (req, res) => {
      const sender = await requireSender(context, req);
      const fields = validated(newSpotSchema, req.body);
      res.status(201).json(await postSpot(context, sender, fields));
    })
    .patch('/spots/:id', async (req, res) => {
      const caller = await requireCaller(context, req);
      const spotId = idOf(req);
      const changes = validated(spotChangesSchema, req.body);
      await editOwnSpot(context, {userId: caller.id, spotId}, changes);
      const spot = await findSpotAs(context, caller, spotId);
      res.json(await detailOf(context, caller, spot));
    })
    .get('/me/spots', async (req, res) => {
      const caller = await requireCaller(context, req);
      sendSpotList(res, await listOwnSpots(context, caller.id));
    });
}
