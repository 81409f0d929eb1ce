const SCRIPT_PATTERN = "\\.[jt]sx?$";

// These need neither Flow nor Expo's Babel plugins, and SWC compiles them in a fraction of Babel's time.
const SWC_PACKAGES = "@react-navigation|react-native-(gesture-handler|paper|reanimated|svg)";
const SWC_PATTERN = `(^(?!.*/node_modules/)|/node_modules/(${SWC_PACKAGES})/).*${SCRIPT_PATTERN}`;
const SWC_OPTIONS = { jsc: { transform: { react: { runtime: "automatic" } } } };

function createProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [allowlistPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["./jest.setup.js"],
    // Tests run without the generated map page, so another asset replaces it.
    moduleNameMapper: { "^@traslia/map/map.html$": "<rootDir>/assets/icon.png", "^@/(.*)$": "<rootDir>/src/$1" },
    transform: { [SWC_PATTERN]: ["@swc/jest", SWC_OPTIONS] },
    // These packages ship only ES modules.
    transformIgnorePatterns: [allowlistPattern.replace("(?!(", "(?!(color|"), ...otherPatterns],
  };
}

module.exports = { testTimeout: 120_000, maxWorkers: 1, projects: ["ios", "android"].map(createProject) };
