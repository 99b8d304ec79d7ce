import {readFileSync} from 'node:fs';

import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';

import {STATUSES} from '@hitoiki/domain';

import {statusLooks} from '../src/theme/statusLooks';

/** Which pixels are dark once the colour is gone. */
function darkPixels(png) {
  const {data} = PNG.sync.read(png);
  return Array.from({length: data.length / 4}, (_, i) => {
    const [red, green, blue, alpha] = data.subarray(4 * i);
    return alpha > 200 && red + green + blue < 384;
  });
}

function iconOf(status) {
  const {outline, glyph, color} = statusLooks[status];
  return new Resvg(`<svg xmlns="http://www.w3.org/2000/svg" width="132" height="132">
    <g transform="translate(24 24) scale(3.5)">
      <path d="${outline}" fill="${color}"/>
      <path d="${glyph}" fill="none" stroke="white" stroke-width="2.3" stroke-linecap="round"/>
    </g></svg>`)
    .render()
    .asPng();
}

test.each(STATUSES)(
  'in greyscale, the %s pin is its own icon and no other',
  status => {
    const pin = darkPixels(readFileSync(`src/assets/pins/${status}@3x.png`));
    const isAlike = other =>
      darkPixels(iconOf(other)).filter((isDark, i) => isDark !== pin[i])
        .length < 250;
    expect(STATUSES.filter(isAlike)).toEqual([status]);
  },
);
