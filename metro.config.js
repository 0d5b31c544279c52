const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [/[\\/]server[\\/](node_modules|dist|dist-dev)[\\/]/] },
});

// inlineRem defaults to 14, which would shrink every Tailwind spacing value.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
