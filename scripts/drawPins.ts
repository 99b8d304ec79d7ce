import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';

import {type Status, STATUSES} from '@hitoiki/domain';

import {GLYPH_STROKE, SHAPE_BOX, statusLooks} from '../src/theme/statusLooks';
import {colors, fonts} from '../src/theme/tokens';

const FOLDER = path.join(__dirname, '../src/assets/pins');
const BOLD_FONT = require.resolve(
  `pretendard-jp/dist/public/static/${fonts.bold}.otf`,
);

/** A square picture, drawn around the origin, which marks the position. */
interface Pin {
  name: string;
  size: number;
  drawing: string;
}

function shape(status: Status, size: number): string {
  const {outline, glyph, color} = statusLooks[status];
  const scale = size / SHAPE_BOX;
  return `<g transform="translate(${-size / 2} ${-size / 2}) scale(${scale})" stroke-linejoin="round">
    <path d="${outline}" stroke="white" stroke-width="${4 / scale}" filter="url(#shadow)"/>
    <path d="${outline}" fill="${color}"/>
    <path d="${glyph}" fill="none" stroke="white" stroke-width="${GLYPH_STROKE}" stroke-linecap="round"/>
  </g>`;
}

function cluster(status: Status, count: number): Pin {
  return {
    name: `${status}Cluster${count}`,
    size: 52,
    drawing: `<circle r="17" fill="white" stroke="${statusLooks[status].color}" stroke-width="3" filter="url(#shadow)"/>
      <text y="5" font-size="15" text-anchor="middle" fill="${colors.strong}">${count > 9 ? '9+' : count}</text>
      <g transform="translate(14 -14)">${shape(status, 16)}</g>`,
  };
}

const CLUSTER_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10];

const pins: Pin[] = [
  ...STATUSES.flatMap(status => [
    {name: status, size: 44, drawing: shape(status, 28)},
    {name: `${status}Selected`, size: 60, drawing: shape(status, 44)},
  ]),
  ...CLUSTER_COUNTS.map(count => cluster('verified', count)),
  ...CLUSTER_COUNTS.map(count => cluster('needsCheck', count)),
  {
    name: 'here',
    size: 56,
    drawing: `<circle r="27" fill="${colors.brand}" opacity="0.16"/>
      <circle r="7.5" fill="${colors.brand}" stroke="white" stroke-width="3"/>`,
  },
  {
    name: 'draft',
    size: 88,
    drawing: `<path d="M0-41a15 15 0 0 0-15 15C-15-16-6-7 0 0C6-7 15-16 15-26A15 15 0 0 0 0-41z" fill="${colors.brand}" stroke="white" stroke-width="2" filter="url(#shadow)"/>
      <circle cy="-26" r="5.5" fill="white"/>`,
  },
];

function render({size, drawing}: Pin, scale: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dx="0" dy="0.8" stdDeviation="0.9" flood-opacity="0.3"/>
    </filter>${drawing}</svg>`;
  return new Resvg(svg, {
    fitTo: {mode: 'width', value: size * scale},
    font: {fontFiles: [BOLD_FONT], loadSystemFonts: false},
  })
    .render()
    .asPng();
}

rmSync(FOLDER, {recursive: true, force: true});
mkdirSync(FOLDER, {recursive: true});
for (const pin of pins) {
  for (const scale of [1, 2, 3]) {
    const file = `${pin.name}${scale > 1 ? `@${scale}x` : ''}.png`;
    writeFileSync(path.join(FOLDER, file), render(pin, scale));
  }
}

const names = pins.map(pin => pin.name).sort();
writeFileSync(
  path.join(FOLDER, 'index.ts'),
  `// Written by \`npm run draw:pins\`.
${names.map(name => `import ${name} from './${name}.png';`).join('\n')}

export const pinPictures = {
${names.map(name => `  ${name},`).join('\n')}
};

export type PinName = keyof typeof pinPictures;
`,
);
