import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useWriteGate} from '@/hooks/useWriteGate';
import {showToast} from '@/modals/showToast';

import type {Finder} from './useFinder';

const WIDER_BY_ZOOM_STEPS = 2;

/** The buttons that the map and the list both offer. */
export function useMapActions(finder: Finder) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const gate = useWriteGate();
  const {camera} = finder.view;
  const {kind} = finder.location.state;

  return {
    addSpot: {
      label: t('map.addSpot'),
      onPress: () =>
        gate(() => navigation.navigate('AddSpot', {mapCentre: camera.centre})),
    },
    locate: {
      label: t('map.locate'),
      onPress() {
        if (kind !== 'found') showToast(t(`map.location.${kind}`));
        finder.locate();
      },
    },
    searchHere: {
      label: t('map.searchHere'),
      onPress: () => finder.searchView(camera),
    },
    searchWider: {
      label: t('map.searchWider'),
      onPress: () =>
        finder.searchView({...camera, zoom: camera.zoom - WIDER_BY_ZOOM_STEPS}),
    },
  };
}
