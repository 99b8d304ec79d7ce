import {createI18n} from './createI18n';
import {en} from './en';
import {ja} from './ja';
import {languageFor} from './languages';
import {countsPhrase} from './phrases';

const flatten = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

test('both languages have every key, with the same blanks to fill', () => {
  const outline = texts =>
    flatten(texts)
      // Japanese has no singular.
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);
  expect(outline(ja)).toEqual(outline(en));
});

test('no Japanese text was left in English', () => {
  const latinOnly = flatten(ja).filter(
    ([, text]) => !/[ぁ-ヿ一-龥]/.test(text),
  );
  expect(latinOnly.map(([key]) => key)).toEqual([
    'time.dateFormat',
    'settings.languages.en',
  ]);
});

test.each([
  ['en', '1 vote, 100% usable'],
  ['ja', '1票のうち100%が「使えた」'],
])('a count of one reads well in %s', (language, expected) => {
  expect(
    countsPhrase(createI18n(language).t, {
      recentVotes: 1,
      recentUsableVotes: 1,
    }),
  ).toBe(expected);
});

test('the language is the first of the device’s that the app speaks', () => {
  expect(languageFor('device', ['ko', 'ja', 'en'])).toBe('ja');
  expect(languageFor('device', ['fr'])).toBe('en');
  expect(languageFor('en', ['ja'])).toBe('en');
});
