const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro's default is a single worker on two cores.
config.maxWorkers = Math.min(availableParallelism(), 8);
config.transformer.minifierPath = require.resolve("./minify-module");
// The minifier renames each module's parameters, so Metro's slower pass over them is redundant.
config.transformer.unstable_disableNormalizePseudoGlobals = true;

module.exports = config;
