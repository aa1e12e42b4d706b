module.exports = (api) => {
  const isProduction = api.env('production');
  return {
    // The web's libraries use default imports, which only Babel's lazy imports defer.
    presets: [
      ['babel-preset-expo', { web: { disableImportExportTransform: false, lazyImports: () => true } }],
    ],
    // Imports only the Paper components in use.
    plugins: isProduction ? ['react-native-paper/babel'] : [],
  };
};
