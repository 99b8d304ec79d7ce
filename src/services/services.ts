import type {Clock, UsageEvent} from '@hitoiki/domain';

import type {LocationService} from './location';
import type {MapView} from './map';

type Unsubscribe = () => void;

export interface DeviceStorage {
  read(key: string): string | undefined;
  write(key: string, value: string): void;
  remove(key: string): void;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  /** Also succeeds when there is no token. */
  clear(): Promise<void>;
}

export interface AppInfo {
  version: string;
  apiUrl: string;
  contactEmail: string;
  storePageUrl: string;
  /** The device's language codes, such as `ja`, most preferred first. */
  deviceLanguages: string[];
}

export interface Connectivity {
  /** Reports the present state, and then each change. */
  watch(report: (isConnected: boolean) => void): Unsubscribe;
}

export interface Links {
  /** Rejects when no app takes the address. */
  open(url: string): Promise<void>;
  share(message: string): Promise<void>;
}

export interface Haptics {
  confirm(): void;
}

export interface StoreReview {
  /** Asks the system for its review prompt, which it may decline to show. */
  prompt(): void;
}

export interface Analytics {
  send(events: UsageEvent[]): Promise<void>;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushGateway {
  register(): Promise<void>;
  onMessage(receive: (message: PushMessage) => void): Unsubscribe;
}

/** Everything the app needs from outside. An entry point hands it to `App`. */
export interface Services {
  MapView: MapView;
  location: LocationService;
  storage: DeviceStorage;
  tokenStore: TokenStore;
  appInfo: AppInfo;
  connectivity: Connectivity;
  links: Links;
  haptics: Haptics;
  review: StoreReview;
  analytics: Analytics;
  clock: Clock;
  push?: PushGateway;
}
