import type {Request} from 'express';
import Joi from 'joi';

import {idSchema} from '@hitoiki/domain';

import {Refusal, validated} from '../refusal';

const paramsSchema = Joi.object<{id: string}>({id: idSchema});

export function idOf(req: Request): string {
  return validated(paramsSchema, req.params).id;
}

export function queryOf<Query>(
  req: Request,
  schema: Joi.ObjectSchema<Query>,
): Query {
  const {query} = req;
  const repeated = Object.keys(query).find(key => Array.isArray(query[key]));
  if (repeated !== undefined) {
    const message = `"${repeated}" must be given only once`;
    throw new Refusal('invalidInput', message, {fields: {[repeated]: message}});
  }
  return validated(schema, query);
}

const pageSchema = Joi.object<{cursor?: number}>({
  cursor: Joi.number().integer().min(0).empty(''),
});

export function cursorOf(req: Request): number | undefined {
  return queryOf(req, pageSchema).cursor;
}
