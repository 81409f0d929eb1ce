const remapping = require("@jridgewell/remapping");
const { minifySync } = require("@swc/core");

/** Metro's minifier interface over SWC, which takes Terser's options and a fraction of its time. */
module.exports = function minifyModule({ code, map, reserved, config }) {
  const result = minifySync(code, {
    compress: config.compress,
    // The same name order in every module compresses better than an order by each module's character frequency.
    mangle: { ...config.mangle, reserved, disableCharFreq: true },
    format: config.output,
    module: false,
    sourceMap: true,
  });
  return { code: result.code, map: remapping([result.map, map], () => null) };
};
