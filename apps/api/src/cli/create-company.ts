import { parseArgs } from "node:util";
import promptPassword from "@inquirer/password";
import { newCompanySchema } from "@traslia/shared/contract/company";
import { parseInput } from "@traslia/shared/contract/core/field-errors";
import { systemClock } from "@traslia/shared/domain/time/clock";
import { loadDatabaseUrl } from "../config/environment";
import { createLogger } from "../config/logger";
import { migrateDatabase } from "../db/migrate-database";
import { createPool } from "../db/pool";
import { createPasswordHasher } from "../security/passwords";
import { createCompany } from "../use-cases/companies/create-company";
import { runCommand } from "./run-command";

async function readAdminPassword(): Promise<string> {
  if (process.env.ADMIN_PASSWORD) return process.env.ADMIN_PASSWORD;
  if (!process.stdin.isTTY) throw new Error("ADMIN_PASSWORD is required when standard input is not a terminal");
  return promptPassword({ message: "Password of the first admin:", mask: true });
}

await runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      code: { type: "string" },
      name: { type: "string" },
      "tax-id": { type: "string" },
      "admin-email": { type: "string" },
      "admin-name": { type: "string" },
      "time-zone": { type: "string" },
    },
  });
  const pool = createPool(loadDatabaseUrl(process.env), createLogger("warn"));
  const company = parseInput(newCompanySchema, {
    code: options.code,
    name: options.name,
    taxId: options["tax-id"],
    timeZone: options["time-zone"],
    adminEmail: options["admin-email"],
    adminName: options["admin-name"],
    adminPassword: await readAdminPassword(),
  });

  await migrateDatabase(pool);
  await createCompany({ pool, clock: systemClock, passwordHasher: createPasswordHasher() }, company);
  await pool.end();
  console.log(`Created ${company.name}. Sign in with company code ${company.code} as ${company.adminEmail}.`);
});
