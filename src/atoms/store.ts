import type {createStore} from 'jotai';

export type AtomStore = ReturnType<typeof createStore>;
