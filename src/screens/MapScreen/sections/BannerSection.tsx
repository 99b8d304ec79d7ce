import {useTranslation} from 'react-i18next';

import {MAX_AREA_SPOTS} from '@hitoiki/domain';

import Banner from '@/components/Banner';
import FreshnessBanner from '@/components/FreshnessBanner';
import {useServices} from '@/services/useServices';

import type {Finder} from '../hooks/useFinder';

export default function BannerSection({finder}: {finder: Finder}) {
  const {t} = useTranslation();
  const {location} = useServices();
  const {result, hasFailed, refetch} = finder.area;
  const {kind} = finder.location.state;

  return (
    <>
      <FreshnessBanner
        fetchedAt={result?.fetchedAt}
        onRetry={hasFailed ? refetch : undefined}
      />
      {(kind === 'denied' || kind === 'off') && (
        <Banner
          icon="noLocation"
          text={t(`map.location.${kind}`)}
          action={{
            label: t('map.openSettings'),
            onPress: () => location.openSettings(kind),
          }}
        />
      )}
      {result?.source?.truncated && !finder.view.isTooFarOut && (
        <Banner
          icon="zoomIn"
          text={t('map.truncated', {limit: MAX_AREA_SPOTS})}
        />
      )}
    </>
  );
}
