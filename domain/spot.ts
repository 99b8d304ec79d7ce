import type {Position} from './geo';
import type {Status} from './status';
import {foldText} from './text';
import type {Tally} from './votes';

export const SPOT_TYPES = ['public', 'shop'] as const;
export type SpotType = (typeof SPOT_TYPES)[number];

export const CONDITIONS = ['free', 'purchaseRequired', 'unknown'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const TAGS = [
  'indoor',
  'outdoor',
  'roofed',
  'bench',
  'heated',
  'cigarette',
] as const;
export type Tag = (typeof TAGS)[number];

export type Visibility = 'active' | 'hidden';

/** What the spot form holds, and so all that a person may set. */
export interface SpotFields extends Position {
  name: string;
  type: SpotType;
  address: string;
  hoursText: string;
  entranceNote: string;
  condition: Condition;
  conditionNote: string;
  tags: Tag[];
}

export type SpotChanges = Partial<SpotFields>;

export interface Spot extends SpotFields, Tally {
  id: string;
  status: Status;
  recentUsableRatio: number;
  /** The credit of the list that the spot was imported from. */
  source: string | null;
}

export function fieldsOf(spot: SpotFields): SpotFields {
  return {
    name: spot.name,
    type: spot.type,
    lat: spot.lat,
    lng: spot.lng,
    address: spot.address,
    hoursText: spot.hoursText,
    entranceNote: spot.entranceNote,
    condition: spot.condition,
    conditionNote: spot.conditionNote,
    tags: spot.tags,
  };
}

export function changesBetween(
  before: SpotFields,
  after: SpotFields,
): SpotChanges {
  const comparable = (value: unknown) =>
    Array.isArray(value) ? [...value].sort().join() : value;
  return Object.fromEntries(
    Object.entries(fieldsOf(after)).filter(
      ([field, value]) =>
        comparable(value) !== comparable(before[field as keyof SpotFields]),
    ),
  );
}

type Whereabouts = Pick<SpotFields, 'address' | 'entranceNote'>;

/** Only an imported spot can lack both an address and an entrance note. */
export function hasWhereabouts({address, entranceNote}: Whereabouts): boolean {
  return address !== '' || entranceNote !== '';
}

const OPPOSITE_TAG: Partial<Record<Tag, Tag>> = {
  indoor: 'outdoor',
  outdoor: 'indoor',
};

export function toggleTag(tags: readonly Tag[], toggled: Tag): Tag[] {
  if (tags.includes(toggled)) return tags.filter(tag => tag !== toggled);
  return TAGS.filter(
    tag =>
      tag === toggled || (tags.includes(tag) && tag !== OPPOSITE_TAG[toggled]),
  );
}

export interface SpotFilters {
  type?: SpotType;
  condition?: Condition;
  tags: Tag[];
}

export const NO_FILTERS: SpotFilters = {tags: []};

export function matchesFilters(spot: SpotFields, filters: SpotFilters) {
  return (
    (!filters.type || spot.type === filters.type) &&
    (!filters.condition || spot.condition === filters.condition) &&
    filters.tags.every(tag => spot.tags.includes(tag))
  );
}

/** Folded text has no spaces, so no search can match across this one. */
export function searchTextOf(spot: Pick<SpotFields, 'name' | 'address'>) {
  return `${foldText(spot.name)} ${foldText(spot.address)}`;
}

export function matchesWords(spot: SpotFields, words: string[]): boolean {
  const text = searchTextOf(spot);
  return words.every(word => text.includes(word));
}

const LEFT_OUT_OF_LISTS = {
  address: '',
  hoursText: '',
  entranceNote: '',
  conditionNote: '',
  lastUsableAt: null,
  notUsableStreak: 0,
  source: null,
} satisfies Partial<Spot>;
type Omissible = keyof typeof LEFT_OUT_OF_LISTS;

/** A spot as lists carry it, without its empty fields. */
export type ListedSpot = Omit<Spot, Omissible> & Partial<Pick<Spot, Omissible>>;

export function toListedSpot(spot: Spot): ListedSpot {
  return Object.fromEntries(
    Object.entries(spot).filter(
      ([field, value]) => value !== LEFT_OUT_OF_LISTS[field as Omissible],
    ),
  ) as ListedSpot;
}

export function fromListedSpot(listed: ListedSpot): Spot {
  return {...LEFT_OUT_OF_LISTS, ...listed};
}
