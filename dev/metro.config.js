const { createMetroConfig } = require('../packages/mobile/createMetroConfig');

const config = createMetroConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
