import {P} from 'ts-pattern';

import {type Author, NO_FILTERS, type SpotFilters} from '@hitoiki/domain';

import {LANGUAGE_CHOICES, type LanguageChoice} from '@/i18n/languages';

import {filtersShape} from './shapes';
import {storedAtom} from './storedAtom';

export const ageNoticeAcceptedAtom = storedAtom<boolean>(
  'ageNoticeAccepted',
  P.boolean,
  false,
);

export const languageChoiceAtom = storedAtom<LanguageChoice>(
  'language',
  P.union(...LANGUAGE_CHOICES),
  'device',
);

export const spotFiltersAtom = storedAtom<SpotFilters>(
  'filters',
  filtersShape,
  NO_FILTERS,
);

export const blockedAuthorsAtom = storedAtom<Author[]>(
  'blockedAuthors',
  P.array({id: P.string, displayName: P.string}),
  [],
);
