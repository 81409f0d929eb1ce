// Runs the Expo CLI without contacting outside hosts.
Object.assign(process.env, { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" });

// Fast Refresh calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const result = {};
  result.promise = new Promise((resolve, reject) => Object.assign(result, { resolve, reject }));
  return result;
};

// The CLI finds the local network address by connecting a UDP socket to a public address, even when offline.
if (!process.argv.includes("--lan")) {
  const loopback = { iname: null, address: "127.0.0.1", gateway: null, internal: true };
  Object.assign(require("lan-network"), { lanNetwork: async () => loopback, lanNetworkSync: () => loopback });
}

require("expo/bin/cli");
