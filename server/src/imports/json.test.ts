import fc from 'fast-check';

import {readList} from './list';

const AREA = {amenity: 'smoking_area'};
const POINT = {type: 'Point', coordinates: [139.5, 35.5, 12]};

const feature = (properties, geometry = POINT) => ({
  type: 'Feature',
  geometry,
  properties,
});
const geoJson = (...features) =>
  JSON.stringify({type: 'FeatureCollection', features});
const node = (id, tags, lat = 35.5) => ({
  type: 'node',
  id,
  lat,
  lon: 139.5,
  tags,
});
const overpass = (...elements) => JSON.stringify({elements});

describe('GeoJSON', () => {
  test('places a feature by its geometry, not by metres in its properties', () => {
    const text = geoJson(
      feature({X: 28000.5, Y: 31000.5, BLDG: 'Tower', HINT: 'At the back'}),
    );
    expect(() => readList(text)).toThrow(/X, Y, BLDG, HINT.*--column name=/s);
    expect(
      readList(text, {column: {name: 'BLDG', entranceNote: 'HINT'}}).candidates,
    ).toMatchObject([
      {
        fields: {
          name: 'Tower',
          entranceNote: 'At the back',
          lat: 35.5,
          lng: 139.5,
        },
      },
    ]);
  });

  test('pins a small shape at its middle, and skips what has no one place', () => {
    const ring = size => [
      [139, 35],
      [139 + size, 35],
      [139, 35 + size],
      [139, 35],
    ];
    const list = readList(
      geoJson(
        feature(null, {type: 'Polygon', coordinates: [ring(0.0002)]}),
        feature({}, {type: 'Polygon', coordinates: [ring(0.2)]}),
        feature({}, {type: 'MultiPoint', coordinates: ring(0.0002)}),
        feature({}, null),
      ),
    );
    expect(list.candidates).toMatchObject([
      {
        fields: {
          lat: expect.closeTo(35.0001, 6),
          lng: expect.closeTo(139.0001, 6),
        },
      },
    ]);
    expect(list.notes.join()).toMatch(
      /feature 2.*across.*feature 3.*MultiPoint.*feature 4.*no position/,
    );
  });

  test.each([
    {...feature(AREA), id: 'node/7'},
    {...feature(AREA), id: 'n7'},
    feature({...AREA, '@id': 'node/7'}),
    feature({...AREA, osm_type: 'node', osm_id: 7}),
    feature({type: 'node', id: 7, tags: AREA}),
  ])('knows an OpenStreetMap object as Overpass gives it: %j', exported => {
    expect(readList(geoJson(exported))).toEqual(
      readList(overpass(node(7, AREA))),
    );
  });

  test('leaves other OpenStreetMap objects out, even without ids', () => {
    const text = geoJson(
      feature({name: 'Inn', tourism: 'hotel', smoking: 'no'}),
    );
    expect(readList(text)).toMatchObject({candidates: [], leftOut: 1});
  });
});

test('places an Overpass way by its centre, its bounds or its nodes', () => {
  const way = (id, shape) => ({type: 'way', id, tags: AREA, ...shape});
  const list = readList(
    overpass(
      way(1, {center: {lat: 35.001, lon: 139.5}}),
      way(2, {
        bounds: {minlat: 35, maxlat: 35.002, minlon: 139.5, maxlon: 139.5},
      }),
      way(3, {nodes: [1, 2]}),
      way(4, {nodes: [1, 9]}),
      node(1, undefined, 35),
      node(2, undefined, 35.002),
    ),
  );
  const fields = {
    name: '喫煙所 / Smoking area',
    lat: expect.closeTo(35.001, 6),
  };
  expect(list).toMatchObject({
    candidates: [{fields}, {fields}, {fields}],
    leftOut: 2,
    notes: [expect.stringMatching(/way\/4.*out center/)],
  });
});

test.each([
  ['{\n"features": [],\n}', {}, /not valid JSON.*line 3/],
  ['// saved\n{"features": []}', {}, /not valid JSON/],
  ['[{"name": "a"}]', {}, /neither GeoJSON/],
  [
    '{"elements": [], "remark": "runtime error: timed out"}',
    {},
    /did not finish/,
  ],
  [
    '{"features": [], "crs": {"properties": {"name": "EPSG:4301"}}}',
    {},
    /EPSG:4301.*ogr2ogr/,
  ],
  [
    geoJson(feature({name: 'a', category: 'WC'}), feature({name: 'b'})),
    {},
    /--where category=WC/,
  ],
  [overpass(node(1, AREA)), {type: 'shop'}, /leave --type out/],
])('refuses %j', (text, options, message) => {
  expect(() => readList(text, options)).toThrow(message);
});

test('every element is counted once, whatever it holds', () => {
  const any = fc.jsonValue();
  const element = fc.record(
    {
      lat: any,
      lon: any,
      center: any,
      bounds: any,
      nodes: any,
      tags: fc.oneof(any, fc.constant(AREA)),
    },
    {requiredKeys: []},
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(any, element)), elements => {
      const {candidates, leftOut, skipped} = readList(
        overpass(node(1, AREA), ...elements),
      );
      expect(candidates.length + leftOut + skipped).toBe(elements.length + 1);
    }),
  );
});
