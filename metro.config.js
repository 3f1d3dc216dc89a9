const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro would otherwise watch the server's virtual environment, stored media and screenshots.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]server[\\/]\.[a-z_]+([\\/].*)?$/,
  /[\\/]build[\\/]screenshots([\\/].*)?$/,
].flat();

module.exports = config;
