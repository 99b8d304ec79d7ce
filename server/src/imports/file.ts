import {createReadStream} from 'node:fs';

import {csvSheet} from './csv';
import {jsonSheet} from './json';
import type {ChosenColumns} from './options';
import type {Sheet} from './sheet';

const MAX_FILE_MB = 100;
export const MAX_FILE_BYTES = MAX_FILE_MB * 2 ** 20;

const CONVERT_MAP =
  'KML, other XML and shapefiles are not read. Convert the file to GeoJSON, for example with: ogr2ogr -t_srs EPSG:4326 list.geojson list.kml';
const CONVERT_WORKBOOK =
  'Workbooks and archives are not read. Save the sheet as "CSV UTF-8" from the spreadsheet program, or unpack the archive.';

/** How ZIP (and so .xlsx and .ods), .xls and gzip files begin. */
const PACKED = /^(?:504b0304|d0cf11e0|1f8b)/;

/** Not a CSV's [title]. JSON under a comment is still to be refused as JSON. */
const JSON_OPENING = /^\s*(?:(?:\/[/*]|```).*[\r\n]\s*)*(?:\{|\[\s*[[{\]"])/;

async function* chunksOf(file: string): AsyncGenerator<Buffer> {
  try {
    yield* createReadStream(file);
  } catch (cause) {
    throw new Error(`Cannot read ${file}: ${(cause as Error).message}`, {
      cause,
    });
  }
}

export async function readText(file: string, encoding: string) {
  if (/\.(?:km[lz]|shp)$/i.test(file)) throw new Error(CONVERT_MAP);
  if (/\.(?:xls[xmb]?|ods)$/i.test(file)) throw new Error(CONVERT_WORKBOOK);

  const decoder = new TextDecoder(encoding, {fatal: true});
  function decode(chunk?: Buffer) {
    try {
      return decoder.decode(chunk, {stream: chunk !== undefined});
    } catch (cause) {
      throw new Error(
        `The file is not ${encoding} text. Name its encoding: Japanese lists often need --encoding shift_jis, and Excel's "Unicode Text" needs --encoding utf-16le.`,
        {cause},
      );
    }
  }

  let text = '';
  let size = 0;
  for await (const chunk of chunksOf(file)) {
    if (size === 0 && PACKED.test(chunk.toString('hex', 0, 4))) {
      throw new Error(CONVERT_WORKBOOK);
    }
    size += chunk.length;
    if (size > MAX_FILE_BYTES) {
      throw new Error(
        `The file is larger than ${MAX_FILE_MB} MB. Split it, and import the parts with the same --source.`,
      );
    }
    text += decode(chunk);
  }
  return text + decode();
}

export function sheetOf(text: string, chosen: ChosenColumns): Sheet {
  if (!/\S/.test(text)) throw new Error('The file is empty.');
  if (/^\s*<(?:\?xml|kml|gpx|osm)/.test(text)) throw new Error(CONVERT_MAP);
  return JSON_OPENING.test(text) ? jsonSheet(text) : csvSheet(text, chosen);
}
