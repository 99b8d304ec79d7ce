import {foldText} from '@hitoiki/domain';

import {type Column, listed} from './sheet';

/** For each thing that a list can state, its usual headers, the best first. */
const USUAL_HEADERS = {
  name: '喫煙所名 喫煙所名称 喫煙場所名 名称 施設名称 施設名 店舗名称 店舗名 店名 名前 場所名 スポット名 name spot_name facility_name place_name title',
  lat: '緯度 北緯 latitude lat',
  lng: '経度 東経 longitude lng lon long',
  address:
    '住所 所在地 所在地_連結表記 設置位置 address full_address street_address',
  entranceNote:
    '方書 行き方 入口 設置場所 場所 entrance_note entrance directions',
  hoursText:
    '利用時間 利用可能時間 供用時間 営業時間 開設時間 開放時間 hours_text opening_hours hours',
  opens: '利用開始時間 利用開始時刻 開始時間 開始時刻 opening_time opens',
  closes: '利用終了時間 利用終了時刻 終了時間 終了時刻 closing_time closes',
  condition: '利用条件 condition',
  conditionNote: 'condition_note 特記事項 備考 notes note remarks',
  tags: '設備 タグ tags',
  type: 'type',
};

export type Subject = keyof typeof USUAL_HEADERS;
export const SUBJECTS = Object.keys(USUAL_HEADERS) as Subject[];

const CATEGORY =
  /(?:分類|種別|種類|区分|業種|かてごりー?|じゃんる|たいぷ|category|categories|type|kind|class|classification|genre|amenity|smoking|喫煙可否)(?:名称?|name)?\d*$/;

const BRACKETED = /[([【〔](.*?)[)\]】〕]/g;

const fold = (header: string) => foldText(header).replace(/[-_#*:.]/g, '');
const withoutNote = (header: string) => fold(header).replace(BRACKETED, '');
const noteOf = (header: string) =>
  [...fold(header).matchAll(BRACKETED)][0]?.[1];

function columnsWhere(
  headers: string[],
  passes: (header: string) => boolean,
): Column[] {
  return headers.flatMap((header, index) =>
    passes(header) ? [{header, index}] : [],
  );
}

/** Tries each way of reading the headers, and in it each name, until one fits. */
function bestColumns(
  headers: string[],
  names: string[],
  readings: ((header: string) => string | undefined)[],
): Column[] {
  for (const read of readings) {
    const present = new Set(headers.map(read));
    const best = names.map(fold).find(name => present.has(name));
    if (best !== undefined)
      return columnsWhere(headers, header => read(header) === best);
  }
  return [];
}

/** Several come back when a header repeats, or differs only in its note. */
export function columnsNamed(headers: string[], name: string): Column[] {
  const exact = columnsWhere(headers, header => header === name);
  return exact.length > 0
    ? exact
    : bestColumns(headers, [name], [fold, withoutNote]);
}

export function usualColumns(headers: string[], subject: Subject): Column[] {
  // Y(緯度) is a latitude, but 管理者(住所) is not the spot's address.
  const inNote = subject === 'lat' || subject === 'lng' ? [noteOf] : [];
  const names = USUAL_HEADERS[subject].split(' ');
  return bestColumns(headers, names, [fold, withoutNote, ...inNote]);
}

export function categoryColumns(headers: string[]): Column[] {
  return columnsWhere(headers, header => CATEGORY.test(withoutNote(header)));
}

export function headerError(
  headers: string[],
  problem: string,
  advice: string,
): Error {
  const found = listed(headers.filter(Boolean)) || 'none';
  return new Error(`${problem}\nHeaders found: ${found}\n${advice}`);
}

export function requireColumns(
  headers: string[],
  name: string,
  option: string,
): Column[] {
  const columns = columnsNamed(headers, name);
  if (columns.length > 0) return columns;
  throw headerError(
    headers,
    `The file has no column "${name}".`,
    `Give ${option} one of these.`,
  );
}
