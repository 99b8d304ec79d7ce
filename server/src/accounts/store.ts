import type {User} from '@hitoiki/domain';

export interface UserRecord extends Omit<User, 'createdAt'> {
  /** The address without its letter case or +tag. */
  mailbox: string;
  isSuspended: boolean;
  createdAt: number;
}

export interface UserStore {
  insert(users: UserRecord[]): Promise<void>;
  find(id: string): Promise<UserRecord | undefined>;
  findByMailbox(mailbox: string): Promise<UserRecord | undefined>;
  /** Makes the user's other transactions wait for this one. */
  lock(id: string): Promise<Pick<UserRecord, 'isSuspended'> | undefined>;
  update(id: string, changes: Partial<UserRecord>): Promise<void>;
  /** What the user owns goes too. What they wrote loses its author. */
  remove(id: string): Promise<void>;
}

export interface SessionRecord {
  tokenHash: string;
  userId: string;
  lastUsedAt: number;
}

export interface SessionHolder {
  id: string;
  isModerator: boolean;
  lastUsedAt: number;
}

export interface SessionStore {
  insert(session: SessionRecord): Promise<void>;
  findHolder(tokenHash: string): Promise<SessionHolder | undefined>;
  markUsed(tokenHash: string, now: number): Promise<void>;
  remove(tokenHash: string): Promise<void>;
  removeAllOf(userId: string): Promise<void>;
  removeUnusedSince(time: number): Promise<void>;
}

export interface CodeRequester {
  mailbox: string;
  networkHash: string;
}

export interface CodeRecord extends CodeRequester {
  sentTo: string;
  codeHash: string;
  triesLeft: number;
  createdAt: number;
}

export interface CodeStore {
  /** Makes other transactions that lock the same name wait for this one. */
  lock(name: string): Promise<void>;
  insert(code: CodeRecord): Promise<void>;
  /** Oldest first. */
  since(
    time: number,
    field: keyof CodeRequester,
    value: string,
  ): Promise<CodeRecord[]>;
  spendTries(mailbox: string, tries: number): Promise<void>;
  removeUpTo(time: number): Promise<void>;
}
