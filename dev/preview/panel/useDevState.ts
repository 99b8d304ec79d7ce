import {useCallback, useEffect, useState} from 'react';

import type {DevState} from '../../controls';
import {setDevice} from '../device';

/** The dev server's state, which the pretend phone is kept in step with. */
export function useDevState() {
  const [state, setState] = useState<DevState>();

  const refresh = useCallback(async () => {
    const next = (await (await fetch('/dev/state')).json()) as DevState;
    setDevice('clockOffsetMs', next.clockOffsetMs);
    setDevice('isConnected', next.network !== 'offline');
    setState(next);
  }, []);

  useEffect(() => {
    // The server may be restarting, and the next poll will tell.
    const poll = () => void refresh().catch(() => {});
    poll();
    const timer = setInterval(poll, 1000);
    return () => clearInterval(timer);
  }, [refresh]);

  async function command<Reply>(path: string): Promise<Reply> {
    const reply = await fetch(`/dev/${path}`, {method: 'POST'});
    await refresh();
    return (await reply.json()) as Reply;
  }

  return {state, command};
}
