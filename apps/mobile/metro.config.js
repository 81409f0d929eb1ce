const { availableParallelism } = require("node:os");
const { getDefaultConfig } = require("expo/metro-config");

// Metro's default is a single worker on two cores.
module.exports = { ...getDefaultConfig(__dirname), maxWorkers: Math.min(availableParallelism(), 8) };
