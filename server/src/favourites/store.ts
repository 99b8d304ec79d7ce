export interface FavouriteKey {
  userId: string;
  spotId: string;
}

export interface FavouriteRecord extends FavouriteKey {
  createdAt: number;
}

export interface FavouriteStore {
  insert(favourite: FavouriteRecord): Promise<void>;
  /** Newest first. */
  spotIdsOf(userId: string): Promise<string[]>;
  remove(key: FavouriteKey): Promise<void>;
}
