import type Joi from 'joi';

import type {ErrorCode} from '@hitoiki/domain';

interface Particulars {
  fields?: Record<string, string>;
  retryAfterMs?: number;
  /** For the log. The caller never sees it. */
  cause?: unknown;
}

/** An expected "no", which reaches the caller in the API's error shape. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly particulars: Particulars = {},
  ) {
    super(message);
  }
}

export function found<Thing>(thing: Thing | undefined, name: string): Thing {
  if (!thing) throw new Refusal('notFound', `There is no such ${name}.`);
  return thing;
}

/** The input as the schema cleans it, or a refusal that names each fault. */
export function validated<Value>(
  schema: Joi.AnySchema<Value>,
  input: unknown,
): Value {
  const result = schema.validate(input ?? {}, {abortEarly: false});
  if (!result.error) return result.value;

  const named = result.error.details.filter(({path}) => path.length > 0);
  throw new Refusal('invalidInput', result.error.message, {
    fields: Object.fromEntries(
      named.map(({path, message}) => [path.join('.'), message]),
    ),
  });
}
