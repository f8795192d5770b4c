const { LIGHT_PALETTE } = require('./src/theme/palettes');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Open Sans is a font family of its own.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_PALETTE).map((token) => [token, `var(--color-${token})`])),
    },
    extend: {
      borderRadius: { hero: '28px', card: '22px', row: '18px', field: '16px', button: '13px' },
      spacing: { gutter: '20px' },
      fontFamily: {
        regular: 'OpenSans_400Regular',
        semibold: 'OpenSans_600SemiBold',
        bold: 'OpenSans_700Bold',
        extrabold: 'OpenSans_800ExtraBold',
      },
    },
  },
};
