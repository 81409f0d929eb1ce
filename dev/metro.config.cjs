const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Expo's workspace discovery needs fs.globSync, which Node 20 lacks.
config.watchFolders = ["../apps/mobile", "../packages"].map((directory) => path.resolve(__dirname, directory));

module.exports = config;
