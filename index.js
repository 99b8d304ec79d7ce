import './global.css';

import {AppRegistry} from 'react-native';

import {systemClock} from '@hitoiki/domain';

import {serverAnalytics} from '@/api/serverAnalytics';
import {readAppInfo} from '@/native/appInfo';
import {createConnectivity} from '@/native/connectivity';
import GoogleMap from '@/native/GoogleMap';
import {haptics} from '@/native/haptics';
import {links} from '@/native/links';
import {createLocation} from '@/native/location';
import {review} from '@/native/review';
import {createStorage} from '@/native/storage';
import {tokenStore} from '@/native/tokenStore';

import App from './App';
import {name} from './app.json';

const appInfo = readAppInfo();

/** @type {import('@/services/services').Services} */
const services = {
  MapView: GoogleMap,
  location: createLocation(),
  storage: createStorage(),
  tokenStore,
  appInfo,
  connectivity: createConnectivity(),
  links,
  haptics,
  review,
  analytics: serverAnalytics(appInfo.apiUrl),
  clock: systemClock,
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Root);
