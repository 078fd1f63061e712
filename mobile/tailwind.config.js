const { COLOUR_CLASSES } = require('./src/design-system/colourVariables');

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...COLOUR_CLASSES },
    extend: { borderRadius: { media: '8px', control: '12px', panel: '22px', sheet: '28px' } },
  },
};
