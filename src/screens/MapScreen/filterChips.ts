import {
  type SpotFilters,
  type SpotType,
  type Tag,
  toggleTag,
} from '@hitoiki/domain';

const typeChip = (type: SpotType) => ({
  labelKey: `typeShort.${type}` as const,
  isOn: (filters: SpotFilters) => filters.type === type,
  toggle: (filters: SpotFilters): SpotFilters => ({
    ...filters,
    type: filters.type === type ? undefined : type,
  }),
});

const tagChip = (tag: Tag) => ({
  labelKey: `tagShort.${tag}` as const,
  isOn: (filters: SpotFilters) => filters.tags.includes(tag),
  toggle: (filters: SpotFilters): SpotFilters => ({
    ...filters,
    tags: toggleTag(filters.tags, tag),
  }),
});

const freeChip = {
  labelKey: 'map.freeOnly' as const,
  isOn: (filters: SpotFilters) => filters.condition === 'free',
  toggle: (filters: SpotFilters): SpotFilters => ({
    ...filters,
    condition: filters.condition ? undefined : 'free',
  }),
};

export const FILTER_CHIPS = [
  typeChip('public'),
  typeChip('shop'),
  tagChip('heated'),
  tagChip('cigarette'),
  freeChip,
  tagChip('indoor'),
  tagChip('outdoor'),
  tagChip('roofed'),
  tagChip('bench'),
];

export function hasFilters(filters: SpotFilters): boolean {
  return FILTER_CHIPS.some(chip => chip.isOn(filters));
}
