import {Router} from 'express';

import {newSpotSchema, spotChangesSchema} from '@hitoiki/domain';

import type {Context} from '../context';
import {callerOf, requireCaller, requireSender} from '../http/callers';
import {idOf} from '../http/request';
import {validated} from '../refusal';
import {readSpotDetail} from './detail';
import {editOwnSpot, listOwnSpots, postSpot} from './rules';

export function spotRoutes(context: Context): Router {
  return Router()
    .get('/spots/:id', async (req, res) => {
      const caller = await callerOf(context, req);
      res.json(await readSpotDetail(context, caller, idOf(req)));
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
      res.json(await readSpotDetail(context, caller, spotId));
    })
    .get('/me/spots', async (req, res) => {
      const caller = await requireCaller(context, req);
      res.json(await listOwnSpots(context, caller.id));
    });
}
