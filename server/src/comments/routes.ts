import {Router} from 'express';

import {commentSchema} from '@hitoiki/domain';

import type {Context} from '../context';
import {callerOf, requireCaller, requireSender} from '../http/callers';
import {cursorOf, idOf} from '../http/request';
import {validated} from '../refusal';
import {findSpotAs} from '../spots/read';
import {deleteOwnComment, postComment, readComments} from './rules';

export function commentRoutes(context: Context): Router {
  return Router()
    .get('/spots/:id/comments', async (req, res) => {
      const caller = await callerOf(context, req);
      const spot = await findSpotAs(context, caller, idOf(req));
      res.json(await readComments(context, spot.id, cursorOf(req)));
    })
    .post('/spots/:id/comments', async (req, res) => {
      const sender = await requireSender(context, req);
      const {text} = validated(commentSchema, req.body);
      res.status(201).json(await postComment(context, sender, idOf(req), text));
    })
    .delete('/comments/:id', async (req, res) => {
      const caller = await requireCaller(context, req);
      await deleteOwnComment(context, caller.id, idOf(req));
      res.sendStatus(204);
    });
}
