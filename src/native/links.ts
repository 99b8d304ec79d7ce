import {Linking, Share} from 'react-native';

import type {Links} from '@/services/services';

export const links: Links = {
  async open(url) {
    await Linking.openURL(url);
  },
  async share(message) {
    await Share.share({message});
  },
};
