const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('tflite');
config.resolver.blockList.push(/\/server\/\.(venv|data|mypy_cache)\//);

module.exports = config;
