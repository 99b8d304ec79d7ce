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
  of(userId: string): Promise<{spotId: string; isHidden: boolean}[]>;
  remove(key: FavouriteKey): Promise<void>;
}
