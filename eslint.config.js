import expoConfig from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

/** Restricts the imports of `files`, tests aside. No source file may import `dev/`. */
function restrictImports(files, ...patterns) {
  const devPattern = { regex: "^@traslia/dev|(^|/)dev/", message: "Only tests may import dev/." };
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [devPattern, ...patterns] }] },
  };
}

function forbidLayers(...layers) {
  return {
    regex: `\\.\\./(${layers.join("|")})/`,
    message: "Dependencies point from routes to use-cases to repositories to db.",
  };
}

const SQL_PATTERN = {
  regex: "^drizzle-orm|/db/(schema/|bulk-write|prepared-query)|/core/tenant-filter",
  allowTypeImports: true,
  message: "Queries belong in repositories.",
};
const FEATURE_INTERNALS_PATTERN = {
  regex: "^@/features/[^/]+/|^\\.\\./\\.\\./",
  message: "Import another feature through its index.ts.",
};

export default defineConfig(
  globalIgnores(["**/dist", "**/generated", "**/.expo", "**/.cache", "test-results"]),
  { files: ["apps/mobile/**", "dev/app/**"], extends: [expoConfig] },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [importPlugin.flatConfigs.typescript, typescriptEslint.configs.recommended],
    // The app's project defines the `@/` alias.
    settings: { "import/resolver": { typescript: { project: "apps/mobile" } } },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      // TypeScript checks these.
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    // Drizzle infers the types of columns and tables.
    ignores: [...TEST_FILES, "apps/api/src/db/{columns,tenant-table}.ts"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  { files: ["**/*.{js,cjs}"], rules: { "no-undef": "off", "no-unused-vars": "error", "prefer-const": "error" } },

  restrictImports(["apps/api/**"]),
  restrictImports(["apps/api/src/routes/**"], SQL_PATTERN),
  restrictImports(["apps/api/src/use-cases/**"], SQL_PATTERN, forbidLayers("routes", "middlewares")),
  restrictImports(["apps/api/src/repositories/**"], forbidLayers("routes", "middlewares", "use-cases")),
  restrictImports(["apps/api/src/db/**"], forbidLayers("routes", "middlewares", "use-cases", "repositories")),
  restrictImports(["packages/map/**"]),
  restrictImports(["packages/shared/**"], {
    regex: "^node:|^@traslia/(api|mobile)",
    message: "packages/shared does no I/O and imports no app.",
  }),
  restrictImports(["apps/mobile/**"], FEATURE_INTERNALS_PATTERN),
  restrictImports(["apps/mobile/src/{components,hooks,services,store,theme}/**"], {
    regex: "^@/features/",
    message: "Shared code must not import a feature.",
  }),
);
