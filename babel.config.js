module.exports = (api) => {
  const isProduction = api.env('production');
  return {
    presets: ['babel-preset-expo'],
    // Imports only the Paper components in use.
    plugins: isProduction ? ['react-native-paper/babel'] : [],
  };
};
