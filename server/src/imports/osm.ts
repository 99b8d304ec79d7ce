import type {Condition, SpotChanges, SpotType, Tag} from '@hitoiki/domain';

type TagReader = (key: string) => string;

const EATERIES = [
  'cafe',
  'restaurant',
  'bar',
  'pub',
  'fast_food',
  'food_court',
];
const SMOKING_ALLOWED = [
  'yes',
  'separated',
  'isolated',
  'outside',
  'dedicated',
];
const JAPANESE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

function typeOf(tag: TagReader): SpotType | undefined {
  if (['private', 'no'].includes(tag('access'))) return undefined;
  const amenities = tag('amenity')
    .split(';')
    .map(amenity => amenity.trim());
  if (amenities.includes('smoking_area')) return 'public';
  const isEatery = amenities.some(amenity => EATERIES.includes(amenity));
  return isEatery && SMOKING_ALLOWED.includes(tag('smoking'))
    ? 'shop'
    : undefined;
}

function tagsOf(tag: TagReader): Tag[] {
  const tags: Tag[] = [];
  if (
    tag('smoking') === 'outside' ||
    tag('indoor') === 'no' ||
    tag('location') === 'outdoor'
  ) {
    tags.push('outdoor');
  } else if (
    ['yes', 'room'].includes(tag('indoor')) ||
    tag('location') === 'indoor'
  ) {
    tags.push('indoor');
  }
  if (tag('covered') === 'yes' || tag('shelter') === 'yes') tags.push('roofed');
  if (tag('bench') === 'yes') tags.push('bench');
  return tags;
}

function conditionOf(tag: TagReader, type: SpotType): Condition {
  if (tag('access') === 'customers') return 'purchaseRequired';
  // A cafe that charges nothing to enter may still expect an order.
  return type === 'public' && tag('fee') === 'no' ? 'free' : 'unknown';
}

function addressOf(tag: TagReader): string {
  const parts = (separator: string, ...keys: string[]) =>
    keys
      .map(key => tag(`addr:${key}`))
      .filter(Boolean)
      .join(separator);

  const district = parts(
    '',
    'province',
    'city',
    'suburb',
    'quarter',
    'neighbourhood',
    'street',
  );
  if (!district) return '';
  if (JAPANESE.test(district))
    return district + parts('-', 'block_number', 'housenumber');
  return [parts(' ', 'housenumber', 'street'), parts(', ', 'suburb', 'city')]
    .filter(Boolean)
    .join(', ');
}

/** What the tags state, or nothing if they are not those of a smoking spot. */
export function osmFields(tag: TagReader): SpotChanges | undefined {
  const type = typeOf(tag);
  return (
    type && {
      type,
      name: tag('name') || tag('name:ja') || tag('name:en'),
      address: tag('addr:full') || addressOf(tag),
      hoursText: tag('opening_hours'),
      condition: conditionOf(tag, type),
      tags: tagsOf(tag),
    }
  );
}
