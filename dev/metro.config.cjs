const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Expo's workspace discovery needs fs.globSync, which Node 20 lacks.
config.watchFolders = ["../apps/mobile", "../packages"].map((directory) => path.resolve(__dirname, directory));

// In development PUBLIC_URL names this server, but the API renders the passenger's status page.
config.server.enhanceMiddleware = (middleware) => (request, response, next) => {
  if (!request.url.startsWith("/trip?")) return middleware(request, response, next);
  const apiUrl = new URL(request.url, `http://${request.headers.host}`);
  apiUrl.port = process.env.EXPO_PUBLIC_API_PORT;
  response.writeHead(307, { Location: apiUrl.href }).end();
};

module.exports = config;
