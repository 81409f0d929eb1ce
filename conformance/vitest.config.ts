import { defineConfig } from "vitest/config";
import baseConfig from "../vitest.config";

export default defineConfig({ test: { ...baseConfig.test, include: ["conformance/*.test.ts"] } });
