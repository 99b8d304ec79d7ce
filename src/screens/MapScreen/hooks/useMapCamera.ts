import {useRef, useState} from 'react';

import {isTooLarge, type Position} from '@hitoiki/domain';

import {useLayoutSize} from '@/hooks/useLayoutSize';
import {isSameView, screenOffset, visibleBounds} from '@/maps/viewport';
import type {Camera, MapHandle} from '@/services/map';

const EDGE_POINTS = 28;
const CARD_POINTS = 230;

/** Where the map looks, and who moved it there. */
export function useMapCamera(initial: Camera) {
  const mapRef = useRef<MapHandle>(null);
  const [size, onLayout] = useLayoutSize();
  const [camera, onCameraSettled] = useState(initial);
  // Maps cannot be trusted to say which moves were gestures, so any view other
  // than the one that the app last chose counts as the person's.
  const [appsView, setAppsView] = useState(initial);

  function moveTo(view: Camera) {
    if (view !== camera) mapRef.current?.moveTo(view);
    onCameraSettled(view);
    setAppsView(view);
  }

  /** Brings a place that is out of sight to the middle of the clear space. */
  function reveal({lat, lng}: Position) {
    if (!size) return;
    const {x, y} = screenOffset(camera, {lat, lng});
    const isClear =
      Math.abs(x) < size.width / 2 - EDGE_POINTS &&
      y > EDGE_POINTS - size.height / 2 &&
      y < size.height / 2 - CARD_POINTS;
    if (isClear) return;
    const {south} = visibleBounds(
      {...camera, centre: {lat, lng}},
      {...size, height: CARD_POINTS},
    );
    moveTo({...camera, centre: {lat: south, lng}});
  }

  return {
    camera,
    size,
    hasPersonMoved: !isSameView(camera, appsView),
    isTooFarOut: size !== undefined && isTooLarge(visibleBounds(camera, size)),
    moveTo,
    reveal,
    mapRef,
    onLayout,
    onCameraSettled,
  };
}
