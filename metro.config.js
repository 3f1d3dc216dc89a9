const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro would otherwise watch the server's virtual environment and stored media.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]server[\\/]\.[a-z_]+([\\/].*)?$/,
].flat();

module.exports = config;
