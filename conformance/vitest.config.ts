import { defineConfig } from "vitest/config";
import baseConfig from "../vitest.config.js";

export default defineConfig({ test: { ...baseConfig.test, include: ["conformance/*.test.ts"] } });
