import {Router} from 'express';

import {VERDICTS} from '@hitoiki/domain';

import type {Context} from '../context';
import {requireModerator} from '../http/callers';
import {cursorOf, idOf} from '../http/request';
import {
  decideReport,
  decideSuggestion,
  hideComment,
  hideSpot,
  restoreSpot,
} from './decisions';
import {hiddenSpots, openReports, openSuggestions} from './queues';

const QUEUES = {
  '/moderation/suggestions': openSuggestions,
  '/moderation/reports': openReports,
  '/moderation/spots': hiddenSpots,
};

const DECISIONS = {
  '/moderation/suggestions/:id': decideSuggestion,
  '/moderation/reports/:id': decideReport,
};

const ACTIONS = {
  '/moderation/spots/:id/hide': hideSpot,
  '/moderation/spots/:id/restore': restoreSpot,
  '/moderation/comments/:id/hide': hideComment,
};

export function moderationRoutes(context: Context): Router {
  const router = Router();

  for (const [path, readQueue] of Object.entries(QUEUES)) {
    router.get(path, async (req, res) => {
      await requireModerator(context, req);
      res.json(await readQueue(context, cursorOf(req)));
    });
  }

  for (const [path, decide] of Object.entries(DECISIONS)) {
    for (const verdict of VERDICTS) {
      router.post(`${path}/${verdict}`, async (req, res) => {
        const moderator = await requireModerator(context, req);
        res.json(await decide(context, idOf(req), verdict, moderator.id));
      });
    }
  }

  for (const [path, act] of Object.entries(ACTIONS)) {
    router.post(path, async (req, res) => {
      await requireModerator(context, req);
      await act(context, idOf(req));
      res.sendStatus(204);
    });
  }

  return router;
}
