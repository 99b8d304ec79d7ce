import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  type Role,
} from 'react-native';

export async function tap(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const heading = (name: string) => screen.findByRole('heading', {name});

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function moveAppTo(state: AppStateStatus) {
  AppState.currentState = state;
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
}
