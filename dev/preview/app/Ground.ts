import L from 'leaflet';

const TILE = 256;
const TILT = -0.2;

/** A number from 0 to 1 that is always the same for the same block. */
const noise = (column: number, row: number) =>
  Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43758.5453) % 1;

/** Invented street blocks, so that the preview asks nobody for map tiles. */
export class Ground extends L.GridLayer {
  protected createTile({x, y, z}: L.Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE * 2;
    const pen = canvas.getContext('2d')!;
    pen.scale(2, 2);
    pen.fillStyle = '#FFFFFF';
    pen.fillRect(0, 0, TILE, TILE);
    pen.rotate(TILT);

    const block = 52 * 2 ** Math.max(z - 16, -1);
    const left = TILE * (x * Math.cos(TILT) + y * Math.sin(TILT));
    const top = TILE * (y * Math.cos(TILT) - x * Math.sin(TILT));
    const street = (index: number) => block * (index % 5 === 0 ? 0.2 : 0.07);
    const blocksFrom = (start: number) =>
      Array.from(
        {length: (2 * TILE) / block + 2},
        (_, i) => Math.floor((start - TILE / 2) / block) + i,
      );

    for (const column of blocksFrom(left)) {
      for (const row of blocksFrom(top)) {
        pen.fillStyle =
          noise(column >> 1, row >> 1) < 0.06 ? '#DAEBD6' : '#EEEEEB';
        pen.fillRect(
          column * block - left,
          row * block - top,
          block - street(column),
          block - street(row),
        );
      }
    }
    return canvas;
  }
}
