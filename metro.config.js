const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A module runs when first used, so launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Without inlineRem a phone draws 12.5% smaller than the web build.
module.exports = withNativeWind(config, { input: './src/shared/styles/global.css', inlineRem: 16 });
