import {InvalidArgumentError} from 'commander';

import {
  type SpotFields,
  spotFieldSchemas,
  type SpotType,
  textSchema,
} from '@hitoiki/domain';

export type Field = keyof SpotFields;

/** The header that the operator named for a field. Empty means none. */
export type ChosenColumns = Partial<Record<Field, string>>;

export type Where = [header: string, value: string];

export interface ListOptions {
  where?: Where[];
  column?: ChosenColumns;
  type?: SpotType;
}

export const FIELDS = Object.keys(spotFieldSchemas) as Field[];

const sourceSchema = textSchema(200).normalize('NFC').label('source');

export function parseSource(text: string): string {
  const result = sourceSchema.validate(text);
  if (result.error) throw new InvalidArgumentError(result.error.message);
  return result.value;
}

export function parseEncoding(name: string): string {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    throw new InvalidArgumentError(
      'Use a name such as utf-8, shift_jis, euc-jp, utf-16le or windows-1252.',
    );
  }
}

function parsePair(text: string): [string, string] {
  const [, left, right = ''] = /^(.+?)[=＝](.*)$/s.exec(text) ?? [];
  if (!left) throw new InvalidArgumentError('It needs a name, then "=".');
  return [left.trim(), right.trim()];
}

export function addWhere(text: string, earlier: Where[] = []): Where[] {
  return [...earlier, parsePair(text)];
}

export function addColumn(
  text: string,
  earlier: ChosenColumns = {},
): ChosenColumns {
  const [name, header] = parsePair(text);
  const field = FIELDS.find(known => known === name);
  if (!field) {
    throw new InvalidArgumentError(`The fields are ${FIELDS.join(', ')}.`);
  }
  if (field in earlier) {
    throw new InvalidArgumentError(`${field} can have only one column.`);
  }
  return {...earlier, [field]: header};
}
