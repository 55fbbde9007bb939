const path = require('node:path');

// Home does not need these libraries, so each is evaluated at its first use.
const lazyImports = ['markdown-it', 'react-hook-form', 'react-native-view-shot'];

module.exports = {
  presets: ['babel-preset-expo'],
  // Only for `src/`, because `lazyImports` replaces the default list that React Native relies on.
  overrides: [
    {
      test: filename => filename?.startsWith(path.join(__dirname, 'src')),
      presets: [['babel-preset-expo', { lazyImports }]],
    },
  ],
};
