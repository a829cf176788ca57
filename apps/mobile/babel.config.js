module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components in use.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['./testing/importByRequire.js'] },
  },
};
