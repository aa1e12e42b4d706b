const PLUGINS = {
  // Imports only the Paper components in use.
  production: ['react-native-paper/babel'],
  // Jest cannot run `import()` itself.
  test: ['@babel/plugin-transform-dynamic-import'],
};

module.exports = (api) => ({
  // The web's libraries use default imports, which only Babel's lazy imports defer.
  presets: [['babel-preset-expo', { web: { disableImportExportTransform: false, lazyImports: () => true } }]],
  plugins: PLUGINS[api.env()] ?? [],
});
