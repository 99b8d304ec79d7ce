import {CsvError, type Options, parse} from 'csv-parse/sync';

import {columnsNamed, usualColumns} from './headers';
import type {ChosenColumns} from './options';
import {Fault, type Sheet, textOf} from './sheet';

const LINE_BREAK = /\r\n?|\n/;
const DELIMITERS = [',', '\t', ';', '|'];
const MOST_TITLE_ROWS = 50;
const HEAD_LENGTH = 100_000;

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

const TOTAL = /^(?:[合総小]?計|(?:grand |sub)?totals?|sum):?$/i;
const REMARK =
  /^(?:[※*#©]|\/\/|\(?注[\d):]|出典|資料:|以上|合計|(?:source|notes?):|(?:total|generated|exported|updated|printed|end of)\b)|(?:現在|時点|更新|\d ?(?:件|[かヶカ箇]所|rows?|records?))\)?$/i;

const SHIFTED = new Fault(
  'it has more cells than the header (put quotation marks around text that holds the separator)',
);

interface Line {
  number: number;
  cells: string[];
}

interface Layout {
  delimiter: string;
  /** The line on which the header ends. */
  headerEnd: number;
  headers: string[];
  /** The indexes of the columns that tell a spot from a remark. */
  position: number[];
  name: number[];
}

const heightOf = (cells: string[]) => cells.join().split(LINE_BREAK).length;
const filled = (cells: string[]) => cells.map(textOf).filter(Boolean);

/** The header is the row that, split by some delimiter, names most of a spot. */
function findLayout(text: string, chosen: ChosenColumns): Layout | undefined {
  const indexesOf = (headers: string[], field: 'name' | 'lat' | 'lng') =>
    (chosen[field]
      ? columnsNamed(headers, chosen[field])
      : usualColumns(headers, field)
    ).map(column => column.index);

  const head = text.slice(0, HEAD_LENGTH);
  const layouts = DELIMITERS.flatMap(delimiter => {
    const options = {
      delimiter,
      to: MOST_TITLE_ROWS + 1,
      skip_records_with_error: true,
    };
    let headerEnd = 0;
    return parse(head, {...LENIENT, ...options}).map(cells => {
      headerEnd += heightOf(cells);
      const headers = cells.map(textOf);
      const position = [
        ...indexesOf(headers, 'lat'),
        ...indexesOf(headers, 'lng'),
      ];
      const name = indexesOf(headers, 'name');
      return {delimiter, headerEnd, headers, position, name};
    });
  });
  const known = ({position, name}: Layout) => position.length + name.length;
  const width = ({headers}: Layout) => filled(headers).length;
  return layouts.sort((a, b) => known(b) - known(a) || width(b) - width(a))[0];
}

const quoteError = (line: number) =>
  new Error(
    `Line ${line}: a quotation mark is not closed, or has text after it. Put the whole cell in quotation marks, and double those inside it.`,
  );

/** A quotation mark left open takes the rows below into its cell. */
function holdsRow(cell: string, {delimiter, position}: Layout): boolean {
  const pieces = cell.split(LINE_BREAK).flatMap(line => line.split(delimiter));
  const degrees = pieces.filter(piece =>
    /^[\s"]*-?\d+\.\d+[\s"]*$/.test(piece),
  );
  return position.length > 0 && degrees.length >= position.length;
}

/** Starts under the header: the parser is slow on rows unlike its first. */
function linesOf(text: string, layout: Layout): Line[] {
  const lines: Line[] = [];
  let number = layout.headerEnd + 1;
  const top = new RegExp(
    `^(?:[^]*?(?:${LINE_BREAK.source}|$)){${layout.headerEnd}}`,
  );
  try {
    parse(text.replace(top, ''), {
      ...LENIENT,
      delimiter: layout.delimiter,
      on_record(cells) {
        const broken = cells.filter(cell => LINE_BREAK.test(cell));
        if (broken.some(cell => holdsRow(cell, layout))) {
          throw quoteError(number);
        }
        lines.push({number, cells});
        number += heightOf(broken);
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? quoteError(number) : error;
  }
  return lines;
}

/** The lines under the header, less blanks, totals, footnotes and page headers. */
function dataLines(lines: Line[], {headers, position, name}: Layout): Line[] {
  const anyOf = ({cells}: Line, indexes: number[]) =>
    indexes.some(index => textOf(cells[index]));
  const opening = ({cells}: Line) =>
    textOf(cells.find(textOf)).normalize('NFKC');
  // `end` is the last spot, and `gap` the first blank line below it.
  const end = lines.findLastIndex(
    line =>
      anyOf(line, position) &&
      filled(line.cells).length > 1 &&
      !TOTAL.test(opening(line)),
  );
  const gap = lines.findIndex((line, at) => at > end && !opening(line));

  return lines.filter((line, at) => {
    const {cells} = line;
    const texts = position.map(index => textOf(cells[index]));
    if (at <= end && texts.every(Boolean)) {
      return position.some((index, nth) => texts[nth] !== headers[index]);
    }
    // Any other line that has a name may be a spot, and is kept to be reported.
    const isTrailer =
      at > end &&
      (cells.length === 1 ||
        (gap >= 0 && at > gap && filled(cells).length === 1));
    const isScrap = !anyOf(line, name) && filled(cells).length <= 1;
    return !(
      isTrailer ||
      isScrap ||
      TOTAL.test(opening(line)) ||
      REMARK.test(opening(line))
    );
  });
}

export function csvSheet(text: string, chosen: ChosenColumns): Sheet {
  const layout = findLayout(text, chosen);
  if (!layout) throw quoteError(1);

  const rows = dataLines(linesOf(text, layout), layout).map(
    ({number, cells}) => ({
      label: `line ${number}`,
      cells,
      position: cells.slice(layout.headers.length).some(textOf)
        ? SHIFTED
        : undefined,
    }),
  );
  return {headers: layout.headers, rows, hasGeometry: false, isOsm: false};
}
