import {openSession} from '../../server/src/accounts/sessions';
import type {UserRecord} from '../../server/src/accounts/store';
import type {Context} from '../../server/src/context';
import {buildersFor} from '../sample/builders';
import {httpClient} from './httpClient';

/** What a test uses to fill the stores, and to call the API that serves them. */
export function worldAt(url: string, context: Context) {
  const builders = buildersFor(context);

  async function signedIn(details?: Partial<UserRecord>) {
    const {id, email} = await builders.addUser(details);
    const token = await openSession(context.stores, id, context.clock.now());
    return {id, email, token, ...httpClient(url, token)};
  }

  return {
    ...builders,
    url,
    stores: context.stores,
    visitor: httpClient(url),
    signedIn,
    crowd: (size: number) =>
      Promise.all(Array.from({length: size}, () => signedIn())),
  };
}
