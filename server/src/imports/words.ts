import {
  type Condition,
  foldText,
  type SpotType,
  type Tag,
  TAGS,
} from '@hitoiki/domain';

/** Reads a value by its own name or one of its usual words, and by no other. */
function vocabulary<Value extends string>(words: Record<Value, string[]>) {
  const values = new Map(
    (Object.keys(words) as Value[]).flatMap(value =>
      [value, ...words[value]].map(word => [foldText(word), value] as const),
    ),
  );
  return (text: string) => values.get(foldText(text));
}

export const typeNamed = vocabulary<SpotType>({
  public: ['公衆喫煙所', '公共喫煙所'],
  shop: ['喫煙可能店'],
});

export const conditionNamed = vocabulary<Condition>({
  free: ['無料', 'free to use'],
  purchaseRequired: ['店舗利用必要', '利用者のみ', 'customers only'],
  unknown: ['不明'],
});

const tagNamed = vocabulary<Tag>({
  indoor: ['屋内'],
  outdoor: ['屋外'],
  roofed: ['屋根', '屋根あり', '屋根付き'],
  bench: ['ベンチ', 'ベンチあり'],
  heated: [
    '加熱式',
    '加熱式たばこ',
    '加熱式専用',
    '加熱式たばこ専用',
    'heated tobacco',
  ],
  cigarette: ['紙巻き', '紙巻きたばこ', '紙巻たばこ', 'cigarettes'],
});

export function tagsNamed(text: string): {tags: Tag[]; unknown: string[]} {
  const words = text
    .normalize('NFKC')
    .split(/[,;|/、・\n]/)
    .map(word => word.trim())
    .filter(Boolean);
  const named = words.map(tagNamed);
  // A list that says both has not said which.
  const saysBoth = named.includes('indoor') && named.includes('outdoor');
  const isTaken = (tag?: Tag) =>
    tag !== undefined && !(saysBoth && (tag === 'indoor' || tag === 'outdoor'));
  return {
    tags: TAGS.filter(tag => named.includes(tag) && isTaken(tag)),
    unknown: words.filter((_, index) => !isTaken(named[index])),
  };
}

/** Lists put a phrase such as "all day" in both columns. */
export function joinHours(opens: string, closes: string): string {
  if (opens === closes) return opens;
  const isLonePhrase = !(opens && closes) && !/[:：]/.test(opens + closes);
  return isLonePhrase ? opens + closes : `${opens}–${closes}`;
}
