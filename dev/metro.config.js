const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Metro's incremental rebuild calls this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');
// The workspace root is not watched by default, so edits to the app would not reload.
config.watchFolders.push(path.join(__dirname, '../src'));

module.exports = config;
