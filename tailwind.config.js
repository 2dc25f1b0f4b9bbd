const { colors, fontFamily, fontSize } = require('./src/shared/styles/tokens.json');

module.exports = {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors, fontFamily, fontSize },
};
