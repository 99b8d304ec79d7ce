import {Router} from 'express';

import type {Context} from '../context';
import {queryOf} from '../http/request';
import {searchArea} from './area';
import {areaQuerySchema, textQuerySchema} from './queries';
import {createSpotListWriter} from './spotJson';
import {searchText} from './text';

export function searchRoutes(context: Context): Router {
  const writeList = createSpotListWriter(context);

  return Router()
    .get('/spots', async (req, res) => {
      const query = queryOf(req, areaQuerySchema);
      const {hits, truncated} = await searchArea(context, query);
      const spots = await writeList(hits);
      res.type('json').send(`{"spots":${spots},"truncated":${truncated}}`);
    })
    .get('/spots/search', async (req, res) => {
      const {q, near} = queryOf(req, textQuerySchema);
      const spots = await writeList(await searchText(context, q, near));
      res.type('json').send(`{"spots":${spots}}`);
    });
}
