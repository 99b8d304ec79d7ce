import {withoutQuery} from './database/errors';

/** Ends a command with one line that an operator can act on. */
export function exitWithMessage(error: unknown): never {
  const cause = withoutQuery(error);
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}
