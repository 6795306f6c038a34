const { cpSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

// LiteRT.js loads its runtime with a script tag, so these are served as static files.
for (const name of ['litert_wasm_compat_internal.js', 'litert_wasm_compat_internal.wasm']) {
  cpSync(require.resolve(`@litertjs/core/wasm/${name}`), `${__dirname}/public/${name}`);
}

const config = getDefaultConfig(__dirname);

config.watchFolders = [appConfig.projectRoot];
config.resolver.assetExts = [...appConfig.resolver.assetExts, 'wasm'];
config.resolver.blockList = appConfig.resolver.blockList;

module.exports = config;
