const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Generated JSON ships as `.data` assets, which stay out of the JavaScript bundle and load on demand.
config.resolver.assetExts.push('data');

module.exports = config;
