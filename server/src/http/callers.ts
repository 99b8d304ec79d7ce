import type {Request} from 'express';
import Joi from 'joi';

import {identify} from '../accounts/sessions';
import type {Caller, Context} from '../context';
import type {Sender} from '../contributions/rules';
import {Refusal, validated} from '../refusal';

export function tokenOf(req: Request): string {
  return /^Bearer (\S+)$/i.exec(req.get('Authorization') ?? '')?.[1] ?? '';
}

/** Undefined for a visitor, which is also how a bad token reads. */
export function callerOf(context: Context, req: Request) {
  return identify(context, tokenOf(req));
}

export async function requireCaller(
  context: Context,
  req: Request,
): Promise<Caller> {
  const caller = await callerOf(context, req);
  if (!caller) throw new Refusal('signInRequired', 'Sign in first.');
  return caller;
}

export async function requireModerator(
  context: Context,
  req: Request,
): Promise<Caller> {
  const caller = await requireCaller(context, req);
  if (!caller.isModerator) throw new Refusal('forbidden', 'Moderators only.');
  return caller;
}

const RETRY_HEADER = 'Idempotency-Key';
const retryKeySchema = Joi.string().max(200).label(RETRY_HEADER);

export async function requireSender(
  context: Context,
  req: Request,
): Promise<Sender> {
  const {id} = await requireCaller(context, req);
  const key = req.get(RETRY_HEADER);
  return {
    userId: id,
    retryKey: key ? `${req.path} ${validated(retryKeySchema, key)}` : null,
  };
}
