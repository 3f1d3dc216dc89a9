const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

/** For a browser entry point in a directory below the repository's root. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.dirname(projectDirectory)];
  config.resolver.assetExts.push('woff2');
  config.resolver.blockList = require('../metro.config').resolver.blockList;
  return config;
};
