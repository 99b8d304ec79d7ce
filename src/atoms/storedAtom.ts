import {atom} from 'jotai';
import type {P} from 'ts-pattern';

import {servicesAtom} from '@/services/useServices';

import {readStored, writeStored} from './storedValues';

/** State that survives a restart, and is there on the first render. */
export function storedAtom<Value>(
  key: string,
  shape: P.Pattern<Value>,
  initial: Value,
) {
  const writtenAtom = atom<{value: Value} | null>(null);
  return atom(
    get => {
      const written = get(writtenAtom);
      if (written) return written.value;
      return (
        readStored<Value>(get(servicesAtom).storage, key, shape) ?? initial
      );
    },
    (get, set, value: Value) => {
      set(writtenAtom, {value});
      writeStored(get(servicesAtom).storage, key, value);
    },
  );
}
