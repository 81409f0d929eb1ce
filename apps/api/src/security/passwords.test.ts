import { DEVELOPMENT_DATABASE_URL } from "@traslia/dev/database";
import { DEVELOPMENT_SECRETS } from "@traslia/dev/server/start-local-server";
import { expect, it } from "vitest";
import { loadConfig } from "../config/environment";
import { createDependencies } from "../dependencies";

const { hashPassword, verifyPassword } = createDependencies(
  loadConfig({ ...DEVELOPMENT_SECRETS, DATABASE_URL: DEVELOPMENT_DATABASE_URL, PUBLIC_URL: "http://localhost" }),
).passwordHasher;

it("hashes production passwords with Argon2id at 19 MiB and two passes", async () => {
  expect(await hashPassword("contraseña")).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it("accepts either Unicode form of a password, but no other password and no missing hash", async () => {
  const passwordHash = await hashPassword("contraseña");
  expect(await verifyPassword(passwordHash, "contraseña".normalize("NFD"))).toBe(true);
  expect(await verifyPassword(passwordHash, "contrasena")).toBe(false);
  expect(await verifyPassword(null, "contraseña")).toBe(false);
});
