import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hasWhereabouts} from '@hitoiki/domain';

import type {KnownSpot} from '@/api/knownSpot';
import AppText from '@/components/AppText';
import Icon, {type IconName} from '@/components/Icon';
import DirectionsButton from '@/components/spots/DirectionsButton';
import TagList from '@/components/spots/TagList';
import {joinPhrases} from '@/i18n/phrases';

function Fact({
  icon,
  label,
  text,
}: {
  icon: IconName;
  label: string;
  text: string;
}) {
  if (!text) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon name={icon} size={18} color="muted" />
      </View>
      <AppText selectable className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export default function FactsSection({spot}: {spot: KnownSpot}) {
  const {t} = useTranslation();
  const condition =
    spot.condition === 'unknown'
      ? t('spot.conditionUnknown')
      : t(`condition.${spot.condition}`);

  return (
    <View className="gap-2.5 px-5 py-4">
      <Fact
        icon="address"
        label={t('field.address')}
        text={hasWhereabouts(spot) ? spot.address : t('spot.inviteAddress')}
      />
      <Fact icon="hours" label={t('field.hoursText')} text={spot.hoursText} />
      <Fact
        icon="entrance"
        label={t('field.entranceNote')}
        text={spot.entranceNote}
      />
      <Fact
        icon="condition"
        label={t('field.condition')}
        text={joinPhrases(condition, spot.conditionNote)}
      />
      <TagList labels={spot.tags.map(tag => t(`tag.${tag}`))} />
      <DirectionsButton spot={spot} />
      <AppText className="text-12 text-muted">{t('spot.disclaimer')}</AppText>
      {spot.source ? (
        <AppText className="text-12 text-muted">
          {t('spot.source', {source: spot.source})}
        </AppText>
      ) : null}
    </View>
  );
}
