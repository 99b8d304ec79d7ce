import {
  headerError,
  requireColumns,
  type Subject,
  SUBJECTS,
  usualColumns,
} from './headers';
import {cellOf, type Column, type Row, type Sheet} from './sheet';
import {typeNamed} from './words';

/** Where each subject is read from. Several columns only if they agree. */
export type Columns = Record<Subject, Column[]>;

export function textIn(row: Row, columns: Column[]): string {
  return columns.map(column => cellOf(row, column)).find(Boolean) ?? '';
}

function foundColumns({headers, rows, isOsm}: Sheet, subject: Subject) {
  const columns = isOsm ? [] : usualColumns(headers, subject);
  // A "type" that holds anything but our own types is a category.
  const isCategory =
    subject === 'type' && !rows.every(row => typeNamed(textIn(row, columns)));
  return isCategory ? [] : columns;
}

function requireAgreement(
  {headers, rows}: Sheet,
  subject: Subject,
  columns: Column[],
) {
  if (columns.length < 2) return;
  const differing = rows.find(
    row =>
      new Set(columns.map(column => cellOf(row, column)).filter(Boolean)).size >
      1,
  );
  if (!differing) return;
  const field =
    subject === 'opens' || subject === 'closes' ? 'hoursText' : subject;
  throw headerError(
    headers,
    `${columns.map(({header}) => `"${header}"`).join(' and ')} could each give ${field}, and differ at ${differing.label}.`,
    `Choose one with --column ${field}=HEADER, or rename one in the file.`,
  );
}

export function findColumns(
  sheet: Sheet,
  chosen: Partial<Record<Subject, string>>,
): Columns {
  const {headers, hasGeometry, isOsm} = sheet;
  const choices =
    'hoursText' in chosen ? {...chosen, opens: '', closes: ''} : chosen;

  function columnsFor(subject: Subject) {
    const header = choices[subject];
    if (header === '') return [];
    const found = header
      ? requireColumns(headers, header, '--column')
      : foundColumns(sheet, subject);
    requireAgreement(sheet, subject, found);
    return found;
  }
  const columns = Object.fromEntries(
    SUBJECTS.map(subject => [subject, columnsFor(subject)]),
  ) as Columns;

  const {name, lat, lng} = columns;
  if (!hasGeometry && (lat.length === 0 || lng.length === 0)) {
    throw headerError(
      headers,
      'The file has no columns for latitude and longitude in degrees.',
      'If two of these hold degrees, name them with --column lat=HEADER --column lng=HEADER. Projected metres and addresses must be converted first.',
    );
  }
  const mayHoldNames = headers.filter(Boolean).length > lat.length + lng.length;
  if (!isOsm && name.length === 0 && chosen.name !== '' && mayHoldNames) {
    throw headerError(
      headers,
      'The file has no column that is known to hold names.',
      'Name it with --column name=HEADER, or give --column name= if there is none.',
    );
  }
  return columns;
}
