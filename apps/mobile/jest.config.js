const SCRIPT_PATTERN = "\\.[jt]sx?$";

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform[SCRIPT_PATTERN];
  const [allowlistPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["./jest.setup.js"],
    // Tests run without the generated map page, so another asset replaces it.
    moduleNameMapper: { "^@traslia/map/map.html$": "<rootDir>/assets/icon.png", "^@/(.*)$": "<rootDir>/src/$1" },
    // Jest runs CommonJS, in which the lazy screens' import() must become require().
    transform: {
      [SCRIPT_PATTERN]: [
        transformer,
        { ...babelOptions, plugins: [require.resolve("@babel/plugin-transform-dynamic-import")] },
      ],
    },
    // These packages ship only ES modules.
    transformIgnorePatterns: [allowlistPattern.replace("(?!(", "(?!(color|"), ...otherPatterns],
  };
}

module.exports = { testTimeout: 120_000, maxWorkers: 2, projects: ["ios", "android"].map(createProject) };
