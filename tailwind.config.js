const { colors, fontFamily, fontSize } = require('./src/shared/styles/tokens.json');

module.exports = {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // These need Reanimated, which metro.config.js leaves out.
  corePlugins: {
    animation: false,
    transitionProperty: false,
    transitionDuration: false,
    transitionDelay: false,
    transitionTimingFunction: false,
  },
  theme: { colors, fontFamily, fontSize },
};
