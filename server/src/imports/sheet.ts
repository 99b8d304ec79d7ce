import type {Position} from '@hitoiki/domain';

/** A list in any format, seen as a table. */
export interface Sheet {
  headers: string[];
  rows: Row[];
  /** Whether the format places its rows itself, without columns. */
  hasGeometry: boolean;
  /** Whether the headers are OpenStreetMap's keys. */
  isOsm: boolean;
}

export interface Row {
  /** How a person finds the row in the file: "line 7", "node/42". */
  label: string;
  /** A CSV row's cells in the headers' order, or a JSON row's by header. */
  cells: string[] | Record<string, unknown>;
  /** Set when the format settles it, whatever the cells say. */
  position?: Position | Fault;
  osmId?: string;
}

export interface Column {
  header: string;
  index: number;
}

/** Why one row cannot be used. The rest of the list still can. */
export class Fault {
  constructor(readonly reason: string) {}
}

/** Zero-width spaces, and control characters other than white space. */
const INVISIBLE = /[\u200b\ufeff]|[^\P{Cc}\s]/gu;
const MEANS_NOTHING = /^(?:[-‐―—ー－]+|#?n\/a|null|なし)$/i;

export function textOf(value: unknown): string {
  if (Array.isArray(value)) return value.map(textOf).join('; ');
  if (value === undefined || typeof value === 'object') return '';
  const text = String(value).replace(INVISIBLE, '').trim();
  return MEANS_NOTHING.test(text) ? '' : text;
}

export function propertyOf({cells}: Row, key: string): string {
  return !Array.isArray(cells) && Object.hasOwn(cells, key)
    ? textOf(cells[key])
    : '';
}

export function cellOf(row: Row, {header, index}: Column): string {
  return Array.isArray(row.cells)
    ? textOf(row.cells[index])
    : propertyOf(row, header);
}

const MOST_LISTED = 60;

export function listed(items: string[], separator = ', '): string {
  const more = items.length - MOST_LISTED;
  const rest = more > 0 ? [`and ${more} more`] : [];
  return [...items.slice(0, MOST_LISTED), ...rest].join(separator);
}
