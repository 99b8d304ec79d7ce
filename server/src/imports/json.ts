import {foldText} from '@hitoiki/domain';

import {middleOf, parsePosition} from './position';
import {Fault, type Row, type Sheet, textOf} from './sheet';

type JsonObject = Record<string, unknown>;

const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const objectOf = (value: unknown) => (isObject(value) ? value : {});
const arrayOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];
const pointAt = (lat: unknown, lng: unknown) =>
  parsePosition(textOf(lat), textOf(lng));

/** WGS 84, and the national systems that are within a few metres of it. */
const LIKE_GPS = /(?:CRS:?84|\b(?:4326|4612|6668|4258|4269))$/i;

const OSM_KINDS = ['node', 'way', 'relation'];

/** Exporters write "node/42", "n42", or the kind and the number apart. */
function osmIdOf({id}: JsonObject, properties: JsonObject) {
  const spellings = [
    id,
    properties['@id'],
    properties.id,
    properties.full_id,
    ...['@', 'osm_', ''].map(
      prefix =>
        `${textOf(properties[`${prefix}type`])}/${textOf(properties[`${prefix}id`])}`,
    ),
  ];
  // Alone, "n42" could be anyone's numbering.
  const pattern =
    'amenity' in properties
      ? /^(node(?=\/)|way(?=\/)|relation(?=\/)|[nwr])\/?(\d+)$/
      : /^(node|way|relation)\/(\d+)$/;
  for (const spelling of spellings) {
    const [, start, number] = pattern.exec(foldText(textOf(spelling))) ?? [];
    if (start)
      return `${OSM_KINDS.find(kind => kind.startsWith(start))}/${number}`;
  }
  return undefined;
}

function cornersOf(coordinates: unknown): ReturnType<typeof pointAt>[] {
  const parts = arrayOf(coordinates);
  const [lng, lat] = parts;
  return Array.isArray(lng) ? parts.flatMap(cornersOf) : [pointAt(lat, lng)];
}

function featureRow(feature: JsonObject, index: number): Row {
  const {tags, ...others} = objectOf(feature.properties);
  const cells = isObject(tags)
    ? {...others, ...tags}
    : objectOf(feature.properties);
  const {type, coordinates} = objectOf(feature.geometry);
  const row: Row = {
    label: `feature ${index + 1}`,
    cells,
    osmId: osmIdOf(feature, cells),
  };

  if (
    type === 'GeometryCollection' ||
    (type === 'MultiPoint' && arrayOf(coordinates).length > 1)
  ) {
    row.position = new Fault(`a ${type} is not one position`);
  } else if (coordinates) {
    row.position = middleOf(cornersOf(coordinates));
  }
  return row;
}

function geoJsonRows(document: JsonObject): Row[] {
  const system = textOf(objectOf(objectOf(document.crs).properties).name);
  if (system && !LIKE_GPS.test(system)) {
    throw new Error(
      `The positions are in ${system}, not in WGS 84 degrees. Convert them, for example with: ogr2ogr -t_srs EPSG:4326 new.geojson old.geojson`,
    );
  }
  return arrayOf(document.features ?? [document])
    .map(objectOf)
    .map(featureRow);
}

function overpassRows(document: JsonObject): Row[] {
  const remark = textOf(document.remark);
  if (remark.includes('error')) {
    throw new Error(
      `Overpass did not finish this list, so run the query again. It said: ${remark}`,
    );
  }
  const elements = arrayOf(document.elements).map(objectOf);
  const nodes = new Map(
    elements.filter(({type}) => type === 'node').map(node => [node.id, node]),
  );

  function geometryOf(element: JsonObject) {
    const {lat, lon} = objectOf(element.center ?? element);
    if (lat !== undefined || element.type === 'node') return pointAt(lat, lon);
    if (isObject(element.bounds)) {
      const {minlat, minlon, maxlat, maxlon} = element.bounds;
      return middleOf([pointAt(minlat, minlon), pointAt(maxlat, maxlon)]);
    }
    const corners = arrayOf(element.nodes).map(id => nodes.get(id));
    return corners.length > 0 && corners.every(isObject)
      ? middleOf(corners.map(node => pointAt(node.lat, node.lon)))
      : new Fault('it has no position (end the query with "out center;")');
  }

  return elements.map((element, index) => {
    const osmId = osmIdOf({}, element);
    return {
      label: osmId ?? `element ${index + 1}`,
      cells: objectOf(element.tags),
      position: geometryOf(element),
      osmId,
    };
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const {message} = cause as SyntaxError;
    const [, offset] = /at position (\d+)$/.exec(message) ?? [];
    const line = offset
      ? ` (line ${text.slice(0, Number(offset)).split('\n').length})`
      : '';
    throw new Error(
      `The file is not valid JSON: ${message.replace(/\s+/g, ' ')}${line}`,
      {cause},
    );
  }
}

export function jsonSheet(text: string): Sheet {
  const document = objectOf(parseJson(text));
  const isOverpass = Array.isArray(document.elements);
  if (
    !isOverpass &&
    !Array.isArray(document.features) &&
    document.type !== 'Feature'
  ) {
    throw new Error(
      'The JSON is neither GeoJSON, which has "features", nor Overpass output, which has "elements". Convert it to one of them, or to CSV.',
    );
  }

  const rows = isOverpass ? overpassRows(document) : geoJsonRows(document);
  const headers = new Set<string>();
  for (const {cells} of rows)
    Object.keys(cells).forEach(key => headers.add(key));
  return {
    headers: [...headers],
    rows,
    hasGeometry: true,
    isOsm:
      isOverpass ||
      headers.has('amenity') ||
      headers.has('smoking') ||
      rows.some(row => row.osmId),
  };
}
