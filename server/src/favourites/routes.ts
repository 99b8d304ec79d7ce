import {Router} from 'express';

import type {Context} from '../context';
import {requireCaller} from '../http/callers';
import {idOf} from '../http/request';
import {sendSpotList} from '../http/sendSpotList';
import {addFavourite, listFavourites, removeFavourite} from './rules';

export function favouriteRoutes(context: Context): Router {
  return Router()
    .get('/favourites', async (req, res) => {
      const caller = await requireCaller(context, req);
      sendSpotList(res, await listFavourites(context, caller.id));
    })
    .put('/favourites/:id', async (req, res) => {
      const caller = await requireCaller(context, req);
      await addFavourite(context, {userId: caller.id, spotId: idOf(req)});
      res.sendStatus(204);
    })
    .delete('/favourites/:id', async (req, res) => {
      const caller = await requireCaller(context, req);
      await removeFavourite(context, {userId: caller.id, spotId: idOf(req)});
      res.sendStatus(204);
    });
}
