module.exports = {
  presets: ['babel-preset-expo'],
  // It is set here, and not in app.config.ts, so that Jest too runs the code as it is shipped.
  overrides: [
    { test: (file) => file?.includes('node_modules') === false, plugins: ['react-compiler'] },
  ],
  // This bundles only the Paper components that the app uses.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
