import type {Status} from '@hitoiki/domain';

import {colors} from './tokens';

interface StatusLook {
  color: string;
  textClass: string;
  groundClass: string;
  /** SVG path, filled with the colour. */
  outline: string;
  /** SVG path, stroked in white with round ends. */
  glyph: string;
}

export const SHAPE_BOX = 24;
export const GLYPH_STROKE = 2.3;

/** The icons and the map's pin bitmaps are both drawn from these shapes. */
export const statusLooks: Record<Status, StatusLook> = {
  verified: {
    color: colors.verified,
    textClass: 'text-verified',
    groundClass: 'bg-verified-tint',
    outline: 'M12 1a11 11 0 1 0 0 22a11 11 0 1 0 0-22z',
    glyph: 'M7.2 12.4l3.3 3.3l6.3-6.9',
  },
  needsCheck: {
    color: colors.unsure,
    textClass: 'text-unsure',
    groundClass: 'bg-unsure-tint',
    outline:
      'M7 2h10a5 5 0 0 1 5 5v10a5 5 0 0 1-5 5H7a5 5 0 0 1-5-5V7a5 5 0 0 1 5-5z',
    glyph: 'M9.1 9.4c0-3.7 5.8-3.7 5.8 0c0 2-2.9 2-2.9 4.1M12 17.3v0.1',
  },
  warning: {
    color: colors.warning,
    textClass: 'text-warning',
    groundClass: 'bg-warning-tint',
    outline:
      'M9.8 2.6a2.55 2.55 0 0 1 4.4 0l9 15.6a2.5 2.5 0 0 1-2.2 3.8H3a2.5 2.5 0 0 1-2.2-3.8z',
    glyph: 'M12 8.4v5.2M12 17.7v0.1',
  },
};
