import {useState} from 'react';

import {DAY_MS, MINUTE_MS, SECOND_MS, type SignInReply} from '@hitoiki/domain';

import {writeStored} from '@/atoms/storedValues';

import {NETWORKS} from '../../controls';
import {TEST_LOGINS} from '../../sample/logins';
import {browserStorage, setDevice} from '../device';
import Choices from './Choices';
import DeviceControls from './DeviceControls';
import {useDevState} from './useDevState';

const CLOCK_STEPS = {
  '+10 s': 10 * SECOND_MS,
  '+5 min': 5 * MINUTE_MS,
  '+1 day': DAY_MS,
  '+61 days': 61 * DAY_MS,
};

export default function Panel() {
  const {state, command} = useDevState();
  const [launches, setLaunches] = useState(0);
  const [outcome, setOutcome] = useState('');
  if (!state) return null;

  const restartApp = () => setLaunches(launches + 1);

  async function signIn(email: string) {
    const {token, user} = await command<SignInReply>(`sign-in/${email}`);
    setDevice('token', token);
    writeStored(browserStorage, 'user', user);
    browserStorage.remove('favourites');
    restartApp();
  }

  async function runDailyJob() {
    const {recounted} = await command<{recounted: number}>('daily-job');
    setOutcome(`: recounted ${recounted} spots`);
  }

  async function reset() {
    setOutcome(': resetting…');
    await command('reset');
    localStorage.clear();
    location.reload();
  }

  return (
    <main>
      <iframe key={launches} title="The app" src="/app.html" />
      <aside>
        <h1>Hitoiki in the browser</h1>
        <Choices
          title="Restart signed in as"
          options={Object.fromEntries(
            TEST_LOGINS.map(({email}) => [email, email]),
          )}
          onChoose={signIn}
        />
        <fieldset>
          <legend>Mailed codes (any address works)</legend>
          <pre>
            {state.codes.map(({to, code}) => `${code}  ${to}`).join('\n') ||
              'None yet.'}
          </pre>
        </fieldset>
        <Choices
          title="Network"
          options={Object.fromEntries(
            NETWORKS.map(name => [name === '401' ? 'answers 401' : name, name]),
          )}
          chosen={state.network}
          onChoose={network => command(`network/${network}`)}
        />
        <Choices
          title={`Clock: ${(state.clockOffsetMs / DAY_MS).toFixed(1)} days ahead`}
          options={CLOCK_STEPS}
          onChoose={ms => command(`clock/${ms}`)}
        />
        <Choices
          title={`Data${outcome}`}
          options={{
            'Run the daily job': runDailyJob,
            'Reset the sample data': reset,
            'Restart the app': restartApp,
          }}
          onChoose={run => run()}
        />
        <DeviceControls />
      </aside>
    </main>
  );
}
