import {Router} from 'express';

import type {Context} from '../context';
import {queryOf} from '../http/request';
import {sendSpotList} from '../http/sendSpotList';
import {searchArea} from './area';
import {areaQuerySchema, textQuerySchema} from './queries';
import {searchText} from './text';

export function searchRoutes(context: Context): Router {
  return Router()
    .get('/spots', async (req, res) => {
      const query = queryOf(req, areaQuerySchema);
      sendSpotList(res, await searchArea(context, query));
    })
    .get('/spots/search', async (req, res) => {
      const {q, near} = queryOf(req, textQuerySchema);
      sendSpotList(res, await searchText(context, q, near));
    });
}
