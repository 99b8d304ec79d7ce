import L from 'leaflet';
import {memo, useEffect} from 'react';

import type {MapMarker} from '@/services/map';

export interface PinEvent extends L.LeafletEvent {
  id: string;
  point: L.LatLng;
}

/** The phone's own bitmaps. */
const bitmaps = require.context('../../../src/assets/pins', false, /@3x\.png$/);

function LeafletPin({
  map,
  id,
  lat,
  lng,
  picture,
  label,
  layer,
  isDraggable,
}: MapMarker & {map: L.Map}) {
  useEffect(() => {
    const image = new Image();
    image.srcset = `${bitmaps(`./${picture}@3x.png`) as string} 3x`;
    image.alt = label;
    image.className = `pin-${picture}`;
    image.style.cssText =
      'position: absolute; max-width: none; transform: translate(-50%, -50%)';

    const marker = L.marker([lat, lng], {
      icon: L.divIcon({html: image, className: '', iconSize: [0, 0]}),
      zIndexOffset: layer * 10_000,
      draggable: isDraggable,
      keyboard: false,
    })
      .on('click', () => map.fire('pinpress', {id}))
      .on('dragend', () => map.fire('pindrop', {point: marker.getLatLng()}))
      .addTo(map);
    return () => void marker.remove();
  }, [id, isDraggable, label, lat, layer, lng, map, picture]);

  return null;
}

export default memo(LeafletPin);
