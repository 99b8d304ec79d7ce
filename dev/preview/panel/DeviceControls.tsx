import {useEffect, useState} from 'react';

import type {Position} from '@hitoiki/domain';

import type {LocationState} from '@/services/location';

import {DISTRICTS} from '../../sample/inventSpot';
import {type Device, readDevice, setDevice, watchDevice} from '../device';
import Choices from './Choices';

const at = ({lat, lng}: Position, accuracyM = 15): LocationState => ({
  kind: 'found',
  fix: {lat, lng, accuracyM},
});

const LOCATIONS: Record<string, LocationState> = {
  Shinjuku: at(DISTRICTS.Shinjuku),
  Shibuya: at(DISTRICTS.Shibuya),
  Ueno: at({lat: 35.7125, lng: 139.7765}),
  coarse: at({lat: 35.695, lng: 139.705}, 2000),
  'no fix yet': {kind: 'searching'},
  denied: {kind: 'denied'},
  'switched off': {kind: 'off'},
};

function useDevice<Part extends keyof Device>(part: Part) {
  const [chosen, setChosen] = useState(() => readDevice(part));
  useEffect(() => watchDevice(part, setChosen), [part]);
  return {chosen, onChoose: (value: Device[Part]) => setDevice(part, value)};
}

export default function DeviceControls() {
  const calls = useDevice('calls').chosen;
  return (
    <>
      <Choices
        title="Location"
        options={LOCATIONS}
        {...useDevice('location')}
      />
      <Choices
        title="The app is"
        options={{'in front': true, 'in the background': false}}
        {...useDevice('isInFront')}
      />
      <Choices
        title="Text size"
        options={{'100%': 1, '150%': 1.5, '200%': 2}}
        {...useDevice('textScale')}
      />
      <Choices
        title="Push"
        options={{
          'Send a test message': {
            title: 'Hitoiki',
            body: 'This is a test message.',
          },
        }}
        onChoose={message => setDevice('pushMessage', message)}
      />
      <fieldset>
        <legend>What the app asked of the phone</legend>
        <pre>{calls.slice(-6).reverse().join('\n') || 'Nothing yet.'}</pre>
      </fieldset>
    </>
  );
}
