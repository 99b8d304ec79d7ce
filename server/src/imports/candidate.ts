import {createHash} from 'node:crypto';

import {
  cutToLength,
  foldText,
  lengthOf,
  MAX_LENGTH,
  type Position,
  type SpotChanges,
  type SpotFields,
  spotSchema,
} from '@hitoiki/domain';

import {type Columns, textIn} from './columns';
import {Fault, type Row} from './sheet';
import {conditionNamed, joinHours, tagsNamed, typeNamed} from './words';

export const NO_NAME = '喫煙所 / Smoking area';

/** A row that can become a spot. */
export interface Candidate {
  /** What tells the row from the others of its source, in any later run too. */
  key: string;
  fields: SpotFields;
}

const TEXTS = [
  'name',
  'address',
  'hoursText',
  'entranceNote',
  'conditionNote',
] as const;

/** Six decimals are about 10 cm, and outlast a spreadsheet's rounding. */
function keyOf(name: string, {lat, lng}: Position): string {
  const letters = foldText(name).replace(/['"‘’“”]/g, '');
  return createHash('sha256')
    .update(`${letters} ${lat.toFixed(6)} ${lng.toFixed(6)}`)
    .digest('base64url');
}

// The ideographic space is part of how a Japanese name is written.
const onOneLine = (text: string) => text.replace(/[^\S\u3000]+/g, ' ');

/** Lays what the row's columns state over what is already `known` of it. */
export function candidateOf(
  row: Row,
  columns: Columns,
  known: SpotChanges & Position,
  report: (note: string) => void,
): Candidate | Fault {
  const read = (subject: keyof Columns) => textIn(row, columns[subject]);
  // Not a leading spread: V8 gives each such copy a shape of its own as it grows.
  const fields: SpotChanges = {tags: [], ...known};

  if (read('type')) {
    fields.type = typeNamed(read('type'));
    if (!fields.type)
      return new Fault(`type "${read('type')}" is neither public nor shop`);
  }
  if (read('condition')) {
    fields.condition = conditionNamed(read('condition'));
    if (!fields.condition)
      report(`condition "${read('condition')}" was not taken`);
  }
  if (read('tags')) {
    const {tags, unknown} = tagsNamed(read('tags'));
    fields.tags = tags;
    unknown.forEach(word => report(`tag "${word}" was not taken`));
  }

  fields.hoursText ??= joinHours(read('opens'), read('closes'));
  for (const field of TEXTS) {
    const written = read(field) || (fields[field] ?? '');
    const text =
      field === 'name' || field === 'address'
        ? onOneLine(written)
        : written.replace(/\r\n?/g, '\n');
    const isLong = lengthOf(text) > MAX_LENGTH[field];
    if (isLong) report(`${field} was cut to ${MAX_LENGTH[field]} characters`);
    fields[field] = isLong ? cutToLength(text, MAX_LENGTH[field]) : text;
  }
  fields.name ||= NO_NAME;

  const result = spotSchema.validate(fields);
  if (result.error) return new Fault(result.error.message);
  const key = row.osmId ?? keyOf(read('name') || (known.name ?? ''), known);
  return {key, fields: result.value};
}
