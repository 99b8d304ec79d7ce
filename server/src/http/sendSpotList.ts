import type {Response} from 'express';

import type {AreaReply, FavouritesReply} from '@hitoiki/domain';

const COMMA = Buffer.from(',');
const CLOSING = Buffer.from(']}');

interface SpotListReply extends Partial<
  Omit<AreaReply & FavouritesReply, 'spots'>
> {
  spots: Buffer[];
}

/** As `res.json`, for spots that are JSON already. */
export function sendSpotList(res: Response, {spots, ...rest}: SpotListReply) {
  const opening = JSON.stringify({...rest, spots: []}).slice(
    0,
    -CLOSING.length,
  );
  const parts: Buffer[] = [Buffer.from(opening)];
  for (const spot of spots) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(spot);
  }
  res.type('json').send(Buffer.concat([...parts, CLOSING]));
}
