import {
  DEFAULT_CENTRE,
  type Position,
  type SpotFields,
  type Tag,
} from '@hitoiki/domain';

import type {Random} from './random';

export interface District extends Position {
  name: string;
  ward: string;
}

export const DISTRICTS = {
  Shinjuku: {name: '新宿', ward: '新宿区', ...DEFAULT_CENTRE},
  Shibuya: {name: '渋谷', ward: '渋谷区', lat: 35.658, lng: 139.7016},
  Ikebukuro: {name: '池袋', ward: '豊島区', lat: 35.7295, lng: 139.7109},
  Marunouchi: {name: '丸の内', ward: '千代田区', lat: 35.6812, lng: 139.7671},
  Shimbashi: {name: '新橋', ward: '港区', lat: 35.6663, lng: 139.7583},
} satisfies Record<string, District>;

const SIDES = [
  '東口',
  '西口',
  '南口',
  '北口',
  '中央',
  '一丁目',
  '二丁目',
  '三丁目',
  '本町',
  '駅前',
];
const PLACES = [
  '広場',
  '公園',
  'ロータリー',
  '交差点',
  '高架下',
  'デッキ',
  '緑道',
  'バス乗り場',
];
const BUILDINGS = ['地下通路', 'ビル', 'タワー', 'プラザ'];
const SHOP_KINDS = ['喫茶', '珈琲', 'カフェ', '純喫茶', 'バー', '酒場'];
const SHOP_NAMES = [
  'こもれび',
  'あおば',
  'つばめ',
  'ひだまり',
  'みなと',
  'すずらん',
  'ヤマネコ',
  'かざみどり',
  'ツキアカリ',
];
const HOURS = [
  '7:00〜23:00ごろ',
  '終日',
  '8:00〜20:00',
  '平日 7:30〜21:00、土日祝は休み',
  '11:00〜翌2:00',
  '',
];
const ROUTES = [
  '改札を出て左、植え込みの奥',
  '交番の向かい。パーテーションが目印',
  'エスカレーターで2階へ上がって右手',
  'コンビニ横の路地を入ってすぐ',
  '駐輪場の手前',
  '',
];

/** A believable spot that does not exist. */
export function inventSpot(
  random: Random,
  district: District,
  position: Position,
): SpotFields {
  const {chance, pick, whole} = random;
  const isShop = chance(0.4);
  const isIndoor = chance(isShop ? 0.9 : 0.25);
  const side = district.name + pick(SIDES);
  const publicName = isIndoor
    ? `${side}${pick(BUILDINGS)}喫煙室`
    : `${side}${pick(PLACES)}喫煙所`;
  const has: Record<Tag, boolean> = {
    indoor: isIndoor,
    outdoor: !isIndoor,
    roofed: !isIndoor && chance(0.4),
    bench: chance(0.2),
    heated: chance(0.85),
    cigarette: chance(0.6),
  };

  return {
    name: isShop
      ? `${pick(SHOP_KINDS)}${pick(SHOP_NAMES)} ${side}店`
      : publicName,
    type: isShop ? 'shop' : 'public',
    lat: Number(position.lat.toFixed(6)),
    lng: Number(position.lng.toFixed(6)),
    address: `${district.ward}${district.name}${whole(1, 5)}-${whole(1, 38)}-${whole(1, 20)}`,
    hoursText: pick(HOURS),
    entranceNote: pick(ROUTES),
    condition: chance(0.1) ? 'unknown' : isShop ? 'purchaseRequired' : 'free',
    conditionNote: isShop && chance(0.3) ? 'ワンドリンク制' : '',
    tags: (Object.keys(has) as Tag[]).filter(tag => has[tag]),
  };
}
