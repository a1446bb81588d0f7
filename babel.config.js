const isTranslation = (file) => /i18n[\\/]locales[\\/](?!en\b)[\w-]+\.js$/.test(file);

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: isTranslation, plugins: ['./scripts/lib/packCatalogs.cjs'] }],
  // Metro handles import() itself; Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
