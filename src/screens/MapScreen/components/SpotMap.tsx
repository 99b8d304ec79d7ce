import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useServices} from '@/services/useServices';

import {clusterSpots} from '../clusterSpots';
import type {Finder} from '../hooks/useFinder';
import {clusterMarker, hereMarker, spotMarker} from '../markers';

export default function SpotMap({finder}: {finder: Finder}) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const {spotlightId, select} = finder;
  const {camera, isTooFarOut, moveTo, mapRef, onCameraSettled} = finder.view;
  const {fix} = finder.location;
  const spots = isTooFarOut ? undefined : finder.spots;
  const selectedId = finder.selected?.id;
  const zoom = Math.round(camera.zoom);

  const {clusters, singles} = useMemo(
    () => clusterSpots(spots ?? [], zoom, [selectedId, spotlightId]),
    [selectedId, spotlightId, spots, zoom],
  );

  const markers = useMemo(
    () =>
      [
        ...singles.map(spot => spotMarker(t, spot, spot.id === selectedId)),
        ...clusters.map(cluster => clusterMarker(t, cluster)),
        ...(fix ? [hereMarker(t, fix)] : []),
        // Markers that change their order leave ghosts on the phone's map.
      ].sort((a, b) => (a.id < b.id ? -1 : 1)),
    [clusters, fix, selectedId, singles, t],
  );

  function onMarkerPress(id: string) {
    const cluster = clusters.find(it => it.id === id);
    const spot = singles.find(it => it.id === id);
    if (cluster) {
      moveTo({
        centre: {lat: cluster.lat, lng: cluster.lng},
        zoom: cluster.opensAt,
      });
    } else if (spot) {
      select(spot);
    }
  }

  return (
    <MapView
      ref={mapRef}
      initialCamera={camera}
      markers={markers}
      onCameraSettled={onCameraSettled}
      onMarkerPress={onMarkerPress}
      onGroundPress={() => {
        Keyboard.dismiss();
        select(undefined);
      }}
    />
  );
}
