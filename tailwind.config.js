const {colors, fonts, radii, typeScale} = require('./src/theme/tokens');

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

// Only type is in rem, so that the browser preview can enlarge text alone, as
// a phone's text size setting does.
const rem = points => `${points / 16}rem`;
const px = points => `${points}px`;
const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 11, 12, 13, 14, 16, 24, 32, 64,
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    fontFamily: fonts,
    // A weight is a font file of its own, and adding fontWeight would make
    // Android fall back to the system font.
    fontWeight: {},
    fontSize: mapValues(typeScale, (line, size) => [rem(size), rem(line)]),
    borderRadius: mapValues(radii, px),
    spacing: Object.fromEntries(STEPS.map(step => [step, px(step * 4)])),
  },
};
