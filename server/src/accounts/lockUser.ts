import {Refusal} from '../refusal';
import type {FeatureStores} from '../stores';

/**
 * The first step of a user's write. It lines their requests up, so that limits
 * hold, and notices an account that was deleted or suspended in the meantime.
 */
export async function lockUser(tx: FeatureStores, id: string): Promise<void> {
  const standing = await tx.users.lock(id);
  if (!standing || standing.isSuspended) {
    throw new Refusal('signInRequired', 'This account was signed out.');
  }
}
