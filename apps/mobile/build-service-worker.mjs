import { generateSW } from "workbox-build";

// Lets the web build open offline.
const { warnings } = await generateSW({
  globDirectory: "dist/web",
  swDest: "dist/web/sw.js",
  // The fleet map's page is excluded: it is large, and needs live positions.
  globPatterns: ["index.html", "**/*.{js,css,ttf,woff2,png,ico}"],
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10_000_000,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: "/index.html",
  navigateFallbackDenylist: [/^\/trip\b/, /^\/(api|hubs)\//, /^[^?]*\./],
  inlineWorkboxRuntime: true,
  skipWaiting: true,
  clientsClaim: true,
  sourcemap: false,
});

if (warnings.length > 0) throw new Error(warnings.join("\n"));
