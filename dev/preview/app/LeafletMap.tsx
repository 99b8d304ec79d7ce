import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import {type MapViewProps, MAX_ZOOM, MIN_ZOOM} from '@/services/map';

import {Ground} from './Ground';
import LeafletPin, {type PinEvent} from './LeafletPin';

const positionOf = (point: L.LatLng) => {
  const {lat, lng} = point.wrap();
  return {lat, lng};
};

export default function LeafletMap({ref, markers, ...props}: MapViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const leaflet = useRef<L.Map>(null);
  const [map, setMap] = useState<L.Map>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const element = container.current!;
    const {centre, zoom} = latest().initialCamera;
    const created: L.Map = L.map(element, {
      center: centre,
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      layers: [new Ground()],
      zoomControl: false,
      attributionControl: false,
      zoomAnimation: false,
      fadeAnimation: false,
      inertia: false,
      keyboard: false,
      trackResize: false,
    })
      .on('moveend', () =>
        latest().onCameraSettled({
          centre: positionOf(created.getCenter()),
          zoom: created.getZoom(),
        }),
      )
      .on('click', ({latlng}) => latest().onGroundPress(positionOf(latlng)))
      .on('pinpress', event => latest().onMarkerPress?.((event as PinEvent).id))
      .on('pindrop', event =>
        latest().onMarkerDrop?.(positionOf((event as PinEvent).point)),
      );

    const resizing = new ResizeObserver(() => {
      if (element.clientWidth > 0) created.invalidateSize();
    });
    resizing.observe(element);
    leaflet.current = created;
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveTo: ({centre, zoom}) =>
        leaflet.current?.setView(centre, zoom, {animate: false}),
    }),
    [],
  );

  return (
    <>
      <div
        ref={container}
        data-testid="map"
        style={{position: 'absolute', inset: 0, zIndex: 0}}
      />
      {map &&
        markers.map(marker => (
          <LeafletPin key={marker.id} map={map} {...marker} />
        ))}
    </>
  );
}
