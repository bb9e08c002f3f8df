const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Babel's import transform, which is React Native's default, gives smaller bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
