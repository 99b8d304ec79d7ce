import type {Position} from '@hitoiki/domain';

export interface Geocoder {
  /** Empty where there is no address. Rejects when there is no answer. */
  addressAt(position: Position): Promise<string>;
}
