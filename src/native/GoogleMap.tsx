import {useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {
  type MapPressEvent,
  type MarkerPressEvent,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import {
  type Camera,
  type MapViewProps,
  MAX_ZOOM,
  MIN_ZOOM,
} from '@/services/map';

import GooglePin from './GooglePin';
import {toGoogleCamera, toPosition} from './mapUnits';

const MOVE_MS = 300;

export default function GoogleMap({
  ref,
  initialCamera,
  markers,
  onCameraSettled,
  onGroundPress,
  onMarkerPress,
  onMarkerDrop,
}: MapViewProps) {
  const map = useRef<MapView>(null);
  const isReady = useRef(false);
  /** Where the map rests, or is on its way to. */
  const target = useRef(initialCamera);
  const [firstCamera] = useState(() => toGoogleCamera(initialCamera));

  function moveTo(camera: Camera) {
    target.current = camera;
    if (!isReady.current) return;
    map.current?.animateCamera(toGoogleCamera(camera), {duration: MOVE_MS});
  }
  useImperativeHandle(ref, () => ({moveTo}));

  // A map drops moves until it is ready. Android readies it again each time
  // that its screen returns.
  function catchUp() {
    isReady.current = true;
    map.current?.setCamera(toGoogleCamera(target.current));
  }

  // The event's region has no zoom, and its middle is not the camera's centre.
  async function reportCamera() {
    if (!isReady.current) return;
    const before = target.current;
    // It rejects when the map has just been removed.
    const camera = await map.current?.getCamera().catch(() => undefined);
    if (camera?.zoom === undefined || target.current !== before) return;
    target.current = {centre: toPosition(camera.center), zoom: camera.zoom};
    onCameraSettled(target.current);
  }

  function pressMarker({nativeEvent}: MarkerPressEvent) {
    // iOS ignores `moveOnMarkerPress`, and has begun to centre on the marker.
    if (Platform.OS === 'ios') moveTo(target.current);
    onMarkerPress?.(nativeEvent.id);
  }

  function pressGround({nativeEvent}: MapPressEvent) {
    // A marker's own press bubbles up to the map.
    if (nativeEvent.action === 'marker-press') return;
    onGroundPress(toPosition(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="light"
      initialCamera={firstCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      onMapReady={catchUp}
      onRegionChangeComplete={() => void reportCamera()}
      onMarkerPress={pressMarker}
      onPress={pressGround}
      // Google's own labels cover much of a city, and take the taps on them.
      onPoiClick={event =>
        onGroundPress(toPosition(event.nativeEvent.coordinate))
      }>
      {markers.map(marker => (
        <GooglePin
          // Android reads a marker's layer only when it is made.
          key={`${marker.id} ${marker.layer}`}
          {...marker}
          onDrop={marker.isDraggable ? onMarkerDrop : undefined}
        />
      ))}
    </MapView>
  );
}
