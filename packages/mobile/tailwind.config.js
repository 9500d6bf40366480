const path = require('node:path');
const {
  createPalette,
  FONT_FAMILIES,
  getColorClassName,
  RADII,
  TEXT_SIZES,
} = require('./lib/theme/tokens');

const mapValues = (record, transform) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));

// ThemeProvider sets the value of each CSS variable; only the names are read here.
const colorClassNames = Object.keys(
  createPalette({ mode: 'dark', colorScheme: 'greenUp', isColorSafe: false }),
).map(getColorClassName);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'components/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a font family of its own, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorClassNames.map((name) => [name, `var(--color-${name})`])),
    },
    fontSize: mapValues(TEXT_SIZES, (size) => [`${size.fontSize}px`, `${size.lineHeight}px`]),
    extend: {
      fontFamily: mapValues(FONT_FAMILIES, (family) => [family]),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
};
