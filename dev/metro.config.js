const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The app and the fakes are outside this project root.
config.watchFolders = [path.dirname(__dirname)];
// New output files would otherwise refresh the page.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /screenshots[\\/].*\.png$/,
  /test-results[\\/]/,
];

module.exports = config;
