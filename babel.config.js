const path = require('node:path');

// Launch does not use these libraries, so each is evaluated at its first use.
const lazyImports = [
  '@react-native-community/slider',
  'markdown-it',
  'react-hook-form',
  'react-native-view-shot',
];

module.exports = {
  presets: ['babel-preset-expo'],
  // The option replaces the preset's own list, which React Native's modules keep.
  overrides: [
    {
      test: filename => filename?.startsWith(path.join(__dirname, 'src')),
      presets: [['babel-preset-expo', { lazyImports }]],
    },
  ],
};
