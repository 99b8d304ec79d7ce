import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {useApi} from '@/api/useApi';
import {userAtom, viewerAtom} from '@/atoms/account';
import {deviceFactsAtom} from '@/atoms/usage';

/**
 * Copies the device's facts to the account, never the other way, and takes the
 * current profile back. A failure is left for the next session to mend.
 */
export function useProfileSync() {
  const api = useApi();
  const viewer = useAtomValue(viewerAtom);
  const facts = useAtomValue(deviceFactsAtom);
  const setUser = useSetAtom(userAtom);

  useEffect(() => {
    if (viewer) api.updateProfile(facts).then(setUser, () => {});
  }, [api, facts, setUser, viewer]);
}
