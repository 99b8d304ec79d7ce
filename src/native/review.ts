import InAppReview from 'react-native-in-app-review';

import type {StoreReview} from '@/services/services';

export const review: StoreReview = {
  prompt() {
    // It rejects on a phone with no store, which is nothing to tell anyone.
    InAppReview.RequestInAppReview().catch(() => {});
  },
};
