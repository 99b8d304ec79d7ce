import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef, useImperativeHandle} from 'react';
import {Platform, View} from 'react-native';
import MapView, {Marker} from 'react-native-maps';

import {pinPictures} from '@/assets/pins';

import GoogleMap from './GoogleMap';
import {toGoogleCamera} from './mapUnits';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(),
  Marker: jest.fn(),
}));

const TOKYO = {centre: {lat: 35.7, lng: 139.7}, zoom: 16};
const OSAKA = {centre: {lat: 34.7, lng: 135.5}, zoom: 14.5};
const coordinate = {latitude: 1, longitude: 2};

const google = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: jest.fn(),
};
const props = {
  ref: createRef(),
  initialCamera: TOKYO,
  markers: [],
  onCameraSettled: jest.fn(),
  onGroundPress: jest.fn(),
  onMarkerPress: jest.fn(),
};

const pin = (id, details) => ({
  ...TOKYO.centre,
  id,
  picture: 'verified',
  label: id,
  layer: 1,
  ...details,
});

const send = (event, nativeEvent, id = 'map') =>
  act(async () => fireEvent(screen.getByTestId(id), event, {nativeEvent}));

async function renderReady(changes) {
  render(<GoogleMap {...props} {...changes} />);
  await send('mapReady');
}

beforeEach(() => {
  jest.clearAllMocks();
  MapView.mockImplementation(function Ground({ref, ...rest}) {
    useImperativeHandle(ref, () => google);
    return <View testID="map" {...rest} />;
  });
  Marker.mockImplementation(it => <View testID={it.identifier} {...it} />);
});

describe('pins', () => {
  test('only a pin that changed is rendered again', () => {
    const map = picture => (
      <GoogleMap
        {...props}
        markers={[pin('a'), pin('b', {picture}), pin('c')]}
        onMarkerPress={() => {}}
        onMarkerDrop={() => {}}
      />
    );
    render(map('needsCheck'));
    Marker.mockClear();
    screen.rerender(map('warning'));

    expect(Marker.mock.calls.map(([it]) => it.identifier)).toEqual(['b']);
  });

  test('the picture goes in the prop that the platform draws', async () => {
    await renderReady({markers: [pin('a', {picture: 'warning'})]});
    const {icon, image} = screen.getByTestId('a').props;

    expect({icon, image}).toEqual(
      Platform.select({
        ios: {icon: pinPictures.warning},
        android: {image: pinPictures.warning},
      }),
    );
  });

  test('a pin that changes layer is made anew', async () => {
    await renderReady({markers: [pin('a'), pin('b')]});
    const before = screen.getAllByTestId(/^[ab]$/);
    screen.rerender(
      <GoogleMap {...props} markers={[pin('a'), pin('b', {layer: 5})]} />,
    );

    expect(
      screen.getAllByTestId(/^[ab]$/).map(it => before.includes(it)),
    ).toEqual([true, false]);
  });

  test('a dragged pin reports where it was dropped', async () => {
    const onMarkerDrop = jest.fn();
    await renderReady({markers: [pin('a', {isDraggable: true})], onMarkerDrop});
    await send('dragEnd', {coordinate}, 'a');

    expect(onMarkerDrop).toHaveBeenCalledWith({lat: 1, lng: 2});
  });
});

describe('taps', () => {
  test.each(['press', 'poiClick'])('%s is on the ground', async event => {
    await renderReady();
    await send(event, {coordinate});

    expect(props.onGroundPress).toHaveBeenCalledWith({lat: 1, lng: 2});
  });

  test('one on a pin is not on the ground, and leaves the map in place', async () => {
    const tap = {action: 'marker-press', id: 'a', coordinate};
    await renderReady();
    await send('press', tap);
    await send('markerPress', tap);

    expect(props.onMarkerPress.mock.calls).toEqual([['a']]);
    expect(props.onGroundPress).not.toHaveBeenCalled();
    expect(google.animateCamera.mock.calls.map(([to]) => to)).toEqual(
      Platform.select({ios: [toGoogleCamera(TOKYO)], android: []}),
    );
  });

  test('the app’s own move in answer to one has the last word', async () => {
    await renderReady({onMarkerPress: () => props.ref.current.moveTo(OSAKA)});
    await send('markerPress', {id: 'cluster'});

    expect(google.animateCamera.mock.lastCall[0]).toEqual({
      center: {latitude: 34.7, longitude: 135.5},
      zoom: 14.5,
      heading: 0,
      pitch: 0,
    });
  });
});

describe('the camera', () => {
  test('a move before the map is ready is made once it is', async () => {
    google.getCamera.mockResolvedValue(toGoogleCamera(TOKYO));
    render(<GoogleMap {...props} />);
    props.ref.current.moveTo(OSAKA);
    await send('regionChangeComplete');
    await send('mapReady');

    expect(google.animateCamera).not.toHaveBeenCalled();
    expect(google.setCamera).toHaveBeenCalledWith(toGoogleCamera(OSAKA));
    expect(props.onCameraSettled).not.toHaveBeenCalled();
  });

  test('a pan is reported, and outlives the map being readied again', async () => {
    google.getCamera.mockResolvedValue(toGoogleCamera(OSAKA));
    await renderReady();
    await send('regionChangeComplete');
    await send('mapReady');

    expect(props.onCameraSettled).toHaveBeenCalledWith(OSAKA);
    expect(google.setCamera).toHaveBeenLastCalledWith(toGoogleCamera(OSAKA));
  });

  test('an answer that a newer move overtook is dropped', async () => {
    google.getCamera.mockImplementation(async () => {
      props.ref.current.moveTo(OSAKA);
      return toGoogleCamera(TOKYO);
    });
    await renderReady();
    await send('regionChangeComplete');

    expect(props.onCameraSettled).not.toHaveBeenCalled();
  });

  test('a map that is gone reports nothing', async () => {
    google.getCamera.mockRejectedValue(new Error('map view is null'));
    await renderReady();
    await send('regionChangeComplete');

    expect(props.onCameraSettled).not.toHaveBeenCalled();
  });
});
