import {useFavourites} from '@/api/useFavourites';

import {useAnalyticsDelivery} from './useAnalyticsDelivery';
import {useConnectionWatch} from './useConnectionWatch';
import {useProfileSync} from './useProfileSync';
import {usePushMessages} from './usePushMessages';
import {useReturnToApp} from './useReturnToApp';

/** What goes on whichever screen is in front. */
export default function BackgroundWork() {
  useConnectionWatch();
  useReturnToApp();
  useProfileSync();
  useAnalyticsDelivery();
  usePushMessages();
  // Loaded early, so that they are on the device before the signal drops.
  useFavourites();
  return null;
}
