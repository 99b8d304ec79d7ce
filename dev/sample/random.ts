import {randomLcg, randomNormal} from 'd3-random';

export function seededRandom(seed: number) {
  const next = randomLcg(seed);
  const between = (least: number, most: number) =>
    least + next() * (most - least);
  return {
    between,
    whole: (least: number, most: number) =>
      Math.floor(between(least, most + 1)),
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) =>
      items[Math.floor(next() * items.length)]!,
    normal: randomNormal.source(next)(),
  };
}

export type Random = ReturnType<typeof seededRandom>;
