import type { TenantContext } from "@traslia/api/db/tenant-context";
import { agencyRepository } from "@traslia/api/repositories/customers";
import { driverRepository } from "@traslia/api/repositories/drivers";
import { userRepository } from "@traslia/api/repositories/users";
import { normalizeSearchText } from "@traslia/shared/domain/input/normalize-text";
import { DEMO_EMAILS, DEMO_PASSWORD, SECOND_PARTNER_EMAIL } from "./demo-logins";

/** Each signs in with the address of their agency. */
const PARTNERS = [
  { name: "Beatriz Luque", email: DEMO_EMAILS.partner },
  { name: "Vicent Soler", email: SECOND_PARTNER_EMAIL },
];

/** Each driver signs in as `<first name>@costa.example`. */
export async function loadDemoUsers(context: TenantContext): Promise<void> {
  const credentials = {
    passwordHash: await context.dependencies.passwordHasher.hashPassword(DEMO_PASSWORD),
    activatedAt: context.now,
  };
  await userRepository.create(context, {
    ...credentials,
    role: "dispatcher",
    name: "Raúl Ortiz",
    email: DEMO_EMAILS.dispatcher,
  });

  for (const agency of await agencyRepository.listAll(context)) {
    const partner = PARTNERS.find(({ email }) => email === agency.email);
    if (partner)
      await userRepository.create(context, { ...credentials, ...partner, role: "partner", agencyId: agency.id });
  }

  for (const { id: driverId, name, phone } of await driverRepository.listAll(context)) {
    const email = `${normalizeSearchText(name).split(" ")[0]}@costa.example`;
    await userRepository.create(context, { ...credentials, role: "driver", name, email, phone, driverId });
  }
}
