export const LOGO_BOX = 64;

/** A map pin with a pause sign cut out of it, by the even-odd rule. */
export const LOGO_PATH = [
  'M32 12a15.5 15.5 0 0 0-15.5 15.5C16.5 37 26 46.5 32 53c6-6.5 15.5-16 15.5-25.5A15.5 15.5 0 0 0 32 12z',
  'M26 22.5a2 2 0 0 1 4 0v10a2 2 0 0 1-4 0z',
  'M34 22.5a2 2 0 0 1 4 0v10a2 2 0 0 1-4 0z',
].join('');
