import {cutToLength, MAX_LENGTH, SECOND_MS} from '@hitoiki/domain';

import type {Geocoder} from './geocoder';

const TIMEOUT_MS = 3 * SECOND_MS;

/** "No result" is a 200 whose body has neither field. */
interface Place {
  display_name?: string;
  address?: Record<string, string>;
}

// Japanese addresses name blocks, not roads, so `road` is left out.
const LARGE_TO_SMALL = [
  'state',
  'province',
  'county',
  'city',
  'town',
  'village',
  'city_district',
  'suburb',
  'quarter',
  'neighbourhood',
];

function japaneseAddress(address: Record<string, string>): string {
  const areas = LARGE_TO_SMALL.flatMap(part => address[part] ?? []);
  // 丸の内 is followed by 丸の内一丁目, which says it again.
  const distinct = areas.filter((area, i) => !areas[i + 1]?.startsWith(area));
  const numbers = [address.block_number, address.house_number].filter(Boolean);
  return distinct.join('') + numbers.join('-');
}

export function nominatimGeocoder(baseUrl: string): Geocoder {
  return {
    async addressAt({lat, lng}) {
      const url = new URL(baseUrl);
      url.pathname = url.pathname.replace(/\/?$/, '/reverse');
      url.searchParams.set('format', 'jsonv2');
      url.searchParams.set('lat', String(lat));
      url.searchParams.set('lon', String(lng));

      const reply = await fetch(url, {
        headers: {'User-Agent': 'Hitoiki'},
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const {address, display_name = ''} = (await reply.json()) as Place;
      return cutToLength(
        address?.country_code === 'jp'
          ? japaneseAddress(address)
          : display_name,
        MAX_LENGTH.address,
      );
    },
  };
}
