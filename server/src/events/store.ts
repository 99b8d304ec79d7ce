import type {UsageEvent} from '@hitoiki/domain';

export interface EventRecord extends UsageEvent {
  receivedAt: number;
}

export interface EventStore {
  insert(events: EventRecord[]): Promise<void>;
  removeUpTo(time: number): Promise<void>;
}
