import {Router} from 'express';

import {
  codeRequestSchema,
  signInSchema,
  userChangesSchema,
} from '@hitoiki/domain';

import type {Context} from '../context';
import {requireCaller, tokenOf} from '../http/callers';
import {validated} from '../refusal';
import type {Mailer} from './mailer';
import {deleteAccount, readProfile, updateProfile} from './rules';
import {signOut} from './sessions';
import {mailCode, signIn} from './signIn';

export function accountRoutes(context: Context, mailer: Mailer): Router {
  return Router()
    .post('/auth/codes', async (req, res) => {
      const {email} = validated(codeRequestSchema, req.body);
      await mailCode(context, mailer, {email, networkAddress: req.ip ?? ''});
      res.sendStatus(204);
    })
    .post('/auth/sessions', async (req, res) => {
      const attempt = validated(signInSchema, req.body);
      res.status(201).json(await signIn(context, attempt));
    })
    .delete('/auth/sessions/current', async (req, res) => {
      await requireCaller(context, req);
      await signOut(context, tokenOf(req));
      res.sendStatus(204);
    })
    .get('/me', async (req, res) => {
      const caller = await requireCaller(context, req);
      res.json(await readProfile(context, caller.id));
    })
    .patch('/me', async (req, res) => {
      const caller = await requireCaller(context, req);
      const changes = validated(userChangesSchema, req.body);
      res.json(await updateProfile(context, caller.id, changes));
    })
    .delete('/me', async (req, res) => {
      const caller = await requireCaller(context, req);
      await deleteAccount(context, caller.id);
      res.sendStatus(204);
    });
}
