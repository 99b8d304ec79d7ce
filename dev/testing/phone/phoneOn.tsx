import {timeoutManager} from '@tanstack/react-query';
import {cleanup, configure, render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {AppState, View} from 'react-native';

import App from '../../../App';
import type {TestApi} from '../testApi';
import {createPhone} from './standIns';

configure({asyncUtilTimeout: 20_000});

// The query cache's timers run for minutes, and would keep Jest from exiting.
const unref = (timer: unknown) => (timer as NodeJS.Timeout).unref();
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (run, ms) => unref(setTimeout(run, ms)),
  setInterval: (run, ms) => unref(setInterval(run, ms)),
  clearTimeout,
  clearInterval,
});

type Views = {type: string; children: Views} | Views[] | string | null;

/** Text outside `Text` shows in a browser, and not on a phone. */
function bareText(views: Views): string[] {
  if (typeof views === 'string') return [views];
  if (Array.isArray(views)) return views.flatMap(bareText);
  return views && views.type !== 'Text' ? bareText(views.children) : [];
}

/** A new phone for each test, which fails if the app logs a warning. */
export function phoneOn(api: TestApi) {
  const phone = {} as ReturnType<typeof createPhone>;
  const complaints = jest.fn();

  beforeEach(() => {
    // Replies from a real server arrive when they will, not inside `act`.
    Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
    jest.clearAllMocks();
    jest.spyOn(console, 'error').mockImplementation(complaints);
    jest.spyOn(console, 'warn').mockImplementation(complaints);
    AppState.currentState = 'active';
    Object.assign(phone, createPhone(api.url, api.clock));
  });

  afterEach(() => {
    cleanup();
    expect(complaints.mock.calls).toEqual([]);
  });

  function launch() {
    const complainOfBareText = () =>
      bareText(view.toJSON()).forEach(text => complaints('Bare text', text));
    const view = render(<View />);
    view.rerender(
      <View>
        <Profiler id="app" onRender={complainOfBareText}>
          <App services={phone.services} />
        </Profiler>
      </View>,
    );
  }

  return Object.assign(phone, {launch});
}
