const mapValues = require('lodash/mapValues');
const { colors, layout, radii, typeScale } = require('./theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './{components,device,navigation,screens}/**/*.{ts,tsx}', './theme/*.ts'],
  },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: mapValues(typeScale, sizes => sizes.map(size => `${size}px`)),
    extend: {
      // iOS draws the text of a single-line TextInput off centre when it has a line height.
      fontSize: { input: `${typeScale.control[0]}px` },
      borderRadius: mapValues(radii, radius => `${radius}px`),
      maxWidth: {
        content: `${layout.contentMaxWidth}px`,
        'wide-content': `${layout.wideContentMaxWidth}px`,
      },
    },
  },
};
