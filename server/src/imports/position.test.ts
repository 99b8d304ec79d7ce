import fc from 'fast-check';

import {parseDegrees, parsePosition} from './position';

test.each([
  ['35.5', 'lat', 35.5],
  ['３５．５', 'lat', 35.5],
  ['35,5', 'lat', 35.5],
  ["'35.5", 'lat', 35.5],
  ['+35.5°', 'lat', 35.5],
  ['3.55E+01', 'lat', 35.5],
  ['北緯35度30分', 'lat', 35.5],
  ['35°30′36″S', 'lat', -35.51],
  [`139° 30' 36" E`, 'lng', 139.51],
  ['−74.25', 'lng', -74.25],
  ['W 74.25', 'lng', -74.25],
])('reads %s', (text, axis, degrees) => {
  expect(parseDegrees(text, axis)).toBeCloseTo(degrees, 9);
});

test.each([
  '',
  'about 35',
  '35.5.1',
  '35.5E',
  '-35.5S',
  '0x23',
  'Infinity',
  '35°75′',
  '(35.5)',
  '35.5, 139.5',
])('does not guess at the latitude "%s"', text =>
  expect(parseDegrees(text, 'lat')).toBeNaN(),
);

test.each([
  ['139.7', '35.6', 'swapped'],
  ['-33014.97', '-22917.9', 'not a latitude in degrees'],
  ['35.6', '181', 'not a longitude in degrees'],
  ['35.6', '', 'not a longitude in degrees'],
  ['0', '0', 'missing position'],
])('says what is wrong with %s, %s', (lat, lng, reason) => {
  expect(parsePosition(lat, lng).reason).toContain(reason);
});

test('any longitude survives being written, with either decimal mark', () => {
  fc.assert(
    fc.property(
      fc.double({min: -180, max: 180, noNaN: true}),
      fc.constantFrom('.', ','),
      (lng, mark) => {
        expect(parseDegrees(String(lng).replace('.', mark), 'lng')).toBe(
          lng + 0,
        );
      },
    ),
  );
});
