const { mapValues } = require('es-toolkit');

const { fontFamilies, palettes, radii, sizes, spacing, typeScale } = require('./src/theme/tokens');

const formatPixels = (value) => `${value}px`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx', './src/components/ui/tones.ts'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeView sets these variables from the active palette.
    colors: {
      ...mapValues(palettes.light, (_color, token) => `var(--color-${token})`),
      transparent: 'transparent',
    },
    fontFamily: fontFamilies,
    fontSize: mapValues(typeScale, ({ fontSize, lineHeight }) => [
      formatPixels(fontSize),
      formatPixels(lineHeight),
    ]),
    extend: {
      spacing: mapValues({ ...spacing, ...sizes }, formatPixels),
      borderRadius: mapValues(radii, formatPixels),
    },
  },
};
