const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [/[/\\]server[/\\]\.(venv|mypy_cache)[/\\]/].concat(
  config.resolver.blockList,
);

module.exports = config;
