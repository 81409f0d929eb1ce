module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ["babel-preset-expo"],
    // Bundles only the Paper components that the app imports.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
