// Paper's plugin imports each component from its own file instead of the whole library.
const PAPER_IMPORTS = { plugins: ['react-native-paper/babel'] };

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: PAPER_IMPORTS, test: PAPER_IMPORTS },
};
