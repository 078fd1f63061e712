module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro understands import(); Jest does not.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
