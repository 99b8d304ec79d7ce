import fc from 'fast-check';

import {
  boundsAround,
  centreOf,
  DEFAULT_CENTRE,
  formatDistance,
  isInside,
  isTooLarge,
  metresBetween,
  wrapLongitude,
} from './geo';
import {geohashCover, geohashOf} from './geohash';

const between = (min, max) => fc.double({min, max, noNaN: true});
const anyPosition = fc.record({lat: between(-90, 90), lng: between(-180, 180)});

test('distances are along the great circle', () => {
  expect(metresBetween({lat: 0, lng: 0}, {lat: 90, lng: 0})).toBeCloseTo(
    10_007_557,
    0,
  );
  expect(
    metresBetween({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995}),
  ).toBeCloseTo(111.2, 1);
});

test.each([
  [120.4, '120 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [1240, '1.2 km'],
])('%d metres read %s', (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});

test('an area is too large once its longer side passes 50 km', () => {
  expect(isTooLarge(boundsAround(DEFAULT_CENTRE, 24_990))).toBe(false);
  expect(isTooLarge(boundsAround(DEFAULT_CENTRE, 25_010))).toBe(true);
  expect(isTooLarge({south: 0, north: 0.01, west: 179.9, east: -179.9})).toBe(
    false,
  );
  expect(isTooLarge({south: 0, north: 0.01, west: -179.9, east: 179.9})).toBe(
    true,
  );
});

test('the centre of bounds across the antimeridian lies between their sides', () => {
  expect(centreOf({south: 0, north: 2, west: 179, east: -177})).toEqual({
    lat: 1,
    lng: -179,
  });
});

test('the bounds around a circle hold every point of it', () => {
  fc.assert(
    fc.property(
      anyPosition,
      between(-1, 1),
      between(-1, 1),
      (centre, north, east) => {
        const point = {
          lat: Math.max(-90, Math.min(90, centre.lat + north)),
          lng: wrapLongitude(centre.lng + east),
        };
        expect(
          isInside(
            point,
            boundsAround(centre, metresBetween(centre, point) + 0.01),
          ),
        ).toBe(true);
      },
    ),
    {numRuns: 1000},
  );
});

test('a cover has at most 64 cells, and misses no corner of the bounds', () => {
  fc.assert(
    fc.property(anyPosition, between(0, 3_000_000), (centre, metres) => {
      const bounds = boundsAround(centre, metres);
      const cells = geohashCover(bounds);
      expect(cells.length).toBeLessThanOrEqual(64);
      for (const lat of [bounds.south, centre.lat, bounds.north]) {
        for (const lng of [bounds.west, centre.lng, bounds.east]) {
          expect(cells).toContain(
            geohashOf({lat, lng}).slice(0, cells[0].length),
          );
        }
      }
    }),
    {numRuns: 1000},
  );
});
