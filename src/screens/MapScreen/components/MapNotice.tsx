import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Tappable from '@/components/Tappable';
import {floating} from '@/theme/tokens';

import {hasFilters} from '../filterChips';
import type {Finder} from '../hooks/useFinder';
import {useMapActions} from '../hooks/useMapActions';

const PILL =
  'max-w-full flex-row items-center gap-1.5 rounded-sheet bg-white px-4 py-2.5';

function noticeKey({view, area, spots, filters}: Finder) {
  if (view.isTooFarOut) return 'map.zoomIn';
  if (area.isFetching) return 'map.searching';
  if (spots?.length !== 0) return undefined;
  return hasFilters(filters) ? 'map.noMatches' : 'map.noSpots';
}

/** The pill at the top of the map: the offer to search, or why it is bare. */
export default function MapNotice({finder}: {finder: Finder}) {
  const {t} = useTranslation();
  const {hasPersonMoved, isTooFarOut} = finder.view;
  const {searchHere} = useMapActions(finder);

  if (hasPersonMoved && !isTooFarOut) {
    return (
      <Tappable role="button" className={PILL} style={floating} {...searchHere}>
        <Icon name="refresh" size={16} color="brand" />
        <AppText className="shrink font-bold text-14 text-brand">
          {searchHere.label}
        </AppText>
      </Tappable>
    );
  }

  const key = noticeKey(finder);
  if (!key) return null;
  return (
    <View aria-live="polite" className={PILL} style={floating}>
      <AppText className="shrink font-medium text-14">{t(key)}</AppText>
    </View>
  );
}
