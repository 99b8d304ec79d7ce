import {type ClassValue, clsx} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

import {radii, typeScale} from './tokens';

const merge = extendTailwindMerge({
  override: {
    theme: {borderRadius: Object.keys(radii)},
    classGroups: {
      'font-size': [{text: Object.keys(typeScale)}],
      'font-weight': [],
    },
  },
});

/** Joins class names. Where two set the same style, the later one stands. */
export function classes(...names: ClassValue[]): string {
  return merge(clsx(names));
}
