import {distance as editDistance} from 'fastest-levenshtein';

/** Length as people count it: 𠮷 is one. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

export function cutToLength(text: string, length: number): string {
  return Array.from(text).slice(0, length).join('');
}

const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

/** Drops the differences of case, width, kana and spacing. */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
    );
}

/** What a search looks for. A spot matches when it holds every word. */
export function wordsOf(text: string): string[] {
  return text.split(/\s/).map(foldText).filter(Boolean);
}

const MOST_DIFFERENT_SHARE = 0.4;

export function areNamesSimilar(first: string, second: string): boolean {
  const a = foldText(first);
  const b = foldText(second);
  if (!a || !b) return false;
  return (
    a.includes(b) ||
    b.includes(a) ||
    editDistance(a, b) <= MOST_DIFFERENT_SHARE * Math.max(a.length, b.length)
  );
}
