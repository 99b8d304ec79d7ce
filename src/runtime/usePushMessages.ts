import {useEffect} from 'react';

import {showToast} from '@/modals/showToast';
import {useServices} from '@/services/useServices';

export function usePushMessages() {
  const {push} = useServices();

  useEffect(() => {
    // Nothing in the app depends on push.
    push?.register().catch(() => {});
    return push?.onMessage(({title, body}) => showToast(`${title}\n${body}`));
  }, [push]);
}
