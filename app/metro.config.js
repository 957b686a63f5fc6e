const { getDefaultConfig } = require("expo/metro-config");

// Every checkout shares Metro's cache, and DOM components leave absolute paths in it.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: __dirname };
