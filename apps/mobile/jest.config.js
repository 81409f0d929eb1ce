// Only Expo's packages need its Babel plugins. SWC compiles the rest in a fraction of Babel's time.
const OUTSIDE_EXPO_PATTERN = "^(?!.*/node_modules/(@|jest-)?expo).*";
const FLOW_PARSER = { syntax: "flow", jsx: true, enums: true, components: true, patternMatching: true };

function createSwcTransform(parser) {
  // React Native's classes rely on their fields being assigned, as its Babel preset does.
  const transform = { react: { runtime: "automatic" }, useDefineForClassFields: false };
  return ["@swc/jest", { jsc: { parser, transform } }];
}

function createProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [allowlistPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["./jest.setup.js"],
    // Tests run without the generated map page, so another asset replaces it.
    moduleNameMapper: { "^@traslia/map/map.html$": "<rootDir>/assets/icon.png", "^@/(.*)$": "<rootDir>/src/$1" },
    transform: {
      [`${OUTSIDE_EXPO_PATTERN}\\.tsx?$`]: createSwcTransform(),
      [`${OUTSIDE_EXPO_PATTERN}\\.jsx?$`]: createSwcTransform(FLOW_PARSER),
    },
    // These packages ship only ES modules.
    transformIgnorePatterns: [allowlistPattern.replace("(?!(", "(?!(color|"), ...otherPatterns],
  };
}

module.exports = { testTimeout: 120_000, maxWorkers: 1, projects: ["ios", "android"].map(createProject) };
