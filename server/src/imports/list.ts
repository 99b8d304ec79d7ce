import type {SpotChanges} from '@hitoiki/domain';

import {type Candidate, candidateOf} from './candidate';
import {describeChoices, mixedCategories, selectRows} from './categories';
import {type Columns, findColumns, textIn} from './columns';
import {sheetOf} from './file';
import type {ListOptions} from './options';
import {osmFields} from './osm';
import {parsePosition} from './position';
import {Fault, propertyOf, type Row, type Sheet} from './sheet';

/** All that a file gives, before the database is asked. */
export interface List {
  candidates: Candidate[];
  /** Rows that are not smoking spots, or that --where did not ask for. */
  leftOut: number;
  /** Rows that were asked for and cannot be used. */
  skipped: number;
  notes: string[];
}

const FAULTS_IN_REFUSAL = 5;

function wantedRows(sheet: Sheet, columns: Columns, {where = []}: ListOptions) {
  const {rows, columns: filtered} = selectRows(sheet, where);
  // A row that will be skipped anyway does not make a list mixed.
  const sound = rows.filter(row =>
    row.position ? !(row.position instanceof Fault) : textIn(row, columns.lat),
  );
  const mixed = sheet.isOsm
    ? []
    : mixedCategories(sheet.headers, sound, [
        ...filtered,
        ...columns.type,
        ...columns.tags,
        ...columns.condition,
      ]);
  if (mixed.length === 0) return {rows, notes: []};

  const choices = describeChoices(sound, mixed);
  if (rows.length === sheet.rows.length) {
    throw new Error(
      `The file mixes several categories, and some may not be smoking spots. Say which to take, with one or more of:\n${choices}`,
    );
  }
  return {
    rows,
    notes: [`The rows taken are still of several categories:\n${choices}`],
  };
}

export function readList(text: string, options: ListOptions = {}): List {
  const {column: chosen = {}, type = 'public'} = options;
  const sheet = sheetOf(text, chosen);
  if (sheet.isOsm && options.type) {
    throw new Error(
      'OpenStreetMap tags give each spot its type, so leave --type out.',
    );
  }
  const columns = findColumns(sheet, chosen);
  if (sheet.rows.length === 0) throw new Error('The file has no rows.');
  const {rows, notes} = wantedRows(sheet, columns, options);

  function read(row: Row, stated: SpotChanges) {
    const position =
      row.position && !(sheet.hasGeometry && chosen.lat)
        ? row.position
        : parsePosition(textIn(row, columns.lat), textIn(row, columns.lng));
    if (position instanceof Fault) return position;
    return candidateOf(
      row,
      columns,
      {lat: position.lat, lng: position.lng, ...stated},
      note => notes.push(`Note on ${row.label}: ${note}.`),
    );
  }

  const candidates: Candidate[] = [];
  let skipped = 0;
  for (const row of rows) {
    const stated = sheet.isOsm
      ? osmFields(key => propertyOf(row, key))
      : {type};
    if (!stated) continue;
    const result = read(row, stated);
    if (result instanceof Fault) {
      skipped += 1;
      notes.push(`Skipped ${row.label}: ${result.reason}.`);
    } else {
      candidates.push(result);
    }
  }

  if (candidates.length === 0 && skipped > 0) {
    throw new Error(
      ['No row can be used.', ...notes.slice(0, FAULTS_IN_REFUSAL)].join('\n'),
    );
  }
  if (candidates.length === 0) {
    notes.push('No row has the OpenStreetMap tags of a smoking spot.');
  }
  const leftOut = sheet.rows.length - candidates.length - skipped;
  return {candidates, leftOut, skipped, notes};
}
