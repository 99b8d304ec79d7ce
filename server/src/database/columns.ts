import {type SQL, sql} from 'drizzle-orm';
import {type AnyPgColumn, bigint, customType} from 'drizzle-orm/pg-core';

import {type IsoTime, toIsoTime} from '@hitoiki/domain';

const TIMESTAMP = 'timestamp (3) with time zone';

/** A timestamp that the code sees as the clock's milliseconds. */
export const moment = customType<{data: number; driverData: string | null}>({
  dataType: () => TIMESTAMP,
  // A prepared statement's nulls pass through here too.
  toDriver: (time: number | null) => (time === null ? null : toIsoTime(time)),
  fromDriver: text => Date.parse(String(text)),
});

export const isoMoment = customType<{data: IsoTime; driverData: string}>({
  dataType: () => TIMESTAMP,
  fromDriver: text => toIsoTime(Date.parse(text)),
});

export const serialNumber = () =>
  bigint({mode: 'number'}).generatedAlwaysAsIdentity();

export function lengthBetween(
  column: AnyPgColumn,
  least: number,
  most: number,
): SQL {
  return sql`char_length(${column}) between ${least} and ${most}`.inlineParams();
}
