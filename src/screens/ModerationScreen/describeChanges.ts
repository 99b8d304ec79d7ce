import type {TFunction} from 'i18next';

import {
  formatDistance,
  metresBetween,
  type SpotChanges,
  type SpotFields,
  TAGS,
} from '@hitoiki/domain';

function wordsFor(t: TFunction, spot: SpotFields) {
  return {
    name: spot.name,
    type: t(`type.${spot.type}`),
    position: `${spot.lat.toFixed(6)}, ${spot.lng.toFixed(6)}`,
    address: spot.address,
    entranceNote: spot.entranceNote,
    hoursText: spot.hoursText,
    condition: t(`condition.${spot.condition}`),
    conditionNote: spot.conditionNote,
    tags: TAGS.filter(tag => spot.tags.includes(tag))
      .map(tag => t(`tag.${tag}`))
      .join(', '),
  };
}

/** What applying a suggestion would do to the spot as it is now. */
export function describeChanges(
  t: TFunction,
  spot: SpotFields,
  changes: SpotChanges,
) {
  const changed = {...spot, ...changes};
  const before = wordsFor(t, spot);
  const after = wordsFor(t, changed);
  const moved = t('moderation.moved', {
    distance: formatDistance(metresBetween(spot, changed)),
  });

  return (Object.keys(before) as (keyof typeof before)[])
    .filter(field => before[field] !== after[field])
    .map(field => ({
      field: field === 'position' ? moved : t(`field.${field}`),
      before: before[field] || t('moderation.blank'),
      after: after[field] || t('moderation.blank'),
    }));
}
