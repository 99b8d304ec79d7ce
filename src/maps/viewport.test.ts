import fc from 'fast-check';

import {screenOffset, visibleBounds} from './viewport';

test('the corners of the visible bounds are the corners of the map', () => {
  const degrees = most => fc.double({min: -most, max: most, noNaN: true});
  fc.assert(
    fc.property(
      degrees(80),
      degrees(180),
      fc.integer({min: 4, max: 20}),
      (lat, lng, zoom) => {
        const camera = {centre: {lat, lng}, zoom};
        const {south, east} = visibleBounds(camera, {width: 390, height: 600});
        const {x, y} = screenOffset(camera, {lat: south, lng: east});
        expect([Math.round(x), Math.round(y)]).toEqual([195, 300]);
      },
    ),
  );
});
