import {memo} from 'react';
import {Platform} from 'react-native';
import {Marker} from 'react-native-maps';

import {pinPictures} from '@/assets/pins';
import type {MapMarker, MapViewProps} from '@/services/map';

import {toLatLng, toPosition} from './mapUnits';

const CENTRE = {x: 0.5, y: 0.5};

/** Android's native marker has no `icon`, and `image` can vanish on iOS. */
const PICTURE_PROP = Platform.OS === 'ios' ? 'icon' : 'image';

interface Props extends MapMarker {
  onDrop: MapViewProps['onMarkerDrop'];
}

function GooglePin({onDrop, ...marker}: Props) {
  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker)}
      anchor={CENTRE}
      {...{[PICTURE_PROP]: pinPictures[marker.picture]}}
      zIndex={marker.layer}
      accessibilityLabel={marker.label}
      tracksViewChanges={false}
      draggable={marker.isDraggable}
      onDragEnd={event => onDrop?.(toPosition(event.nativeEvent.coordinate))}
    />
  );
}

export default memo(GooglePin);
