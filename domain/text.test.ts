import {areNamesSimilar, wordsOf} from './text';

test('search words ignore case, width and the kind of kana', () => {
  expect(wordsOf(' ＪＲ　ｶﾞｰﾃﾞﾝ カフェ ')).toEqual([
    'jr',
    'がーでん',
    'かふぇ',
  ]);
});

test.each([
  ['Station East Area', 'ＳＴＡＴＩＯＮ  east area', true],
  ['東口喫煙所', '新宿駅 東口喫煙所', true],
  ['Cafe Komorebi', 'Café Komorebee', true],
  ['喫茶こもれび', '東口広場喫煙所', false],
  ['喫煙所', ' ', false],
])('%s and %s are similar: %s', (a, b, expected) => {
  expect(areNamesSimilar(a, b)).toBe(expected);
  expect(areNamesSimilar(b, a)).toBe(expected);
});
