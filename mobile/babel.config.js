module.exports = {
  presets: ['babel-preset-expo'],
  // It is set here, and not in app.config.ts, so that Jest too runs the code as it is shipped.
  overrides: [
    { test: (file) => file?.includes('node_modules') === false, plugins: ['react-compiler'] },
  ],
  env: {
    // This bundles only the Paper components that the app uses.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest has no `import()`, which loads a language.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
