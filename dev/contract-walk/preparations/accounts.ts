import { accountEndpoints } from "@traslia/shared/contract/account";
import { authEndpoints } from "@traslia/shared/contract/auth";
import { privacyEndpoints } from "@traslia/shared/contract/privacy";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { signupEndpoints } from "@traslia/shared/contract/signup";
import { userEndpoints, type InvitedUser } from "@traslia/shared/contract/users";
import { DEMO_EMAILS, DEMO_PASSWORD as password } from "../../demo/demo-logins";
import { addTestUser } from "../../testing/test-company";
import { addTestDriver, addTestService } from "../../testing/test-records";
import { createUniqueEmail, createUniqueText } from "../derive-request";
import { definePreparation } from "../preparation";
import type { WalkedCompany } from "../walked-company";

const role = "dispatcher";
const email = DEMO_EMAILS.dispatcher;

function inviteUser({ admin }: WalkedCompany): Promise<InvitedUser> {
  return admin.call(userEndpoints.invite, { body: { role, name: "Lucía Peña", email: createUniqueEmail() } });
}

async function prepareSession({ admin, code }: WalkedCompany): Promise<{ body: { refreshToken?: string } }> {
  const { refreshToken } = await admin.call(authEndpoints.login, { body: { companyCode: code, email, password } });
  return { body: { refreshToken } };
}

async function prepareInvitation(company: WalkedCompany): Promise<{ body: { token: string; password: string } }> {
  return { body: { token: (await inviteUser(company)).invitation.token, password } };
}

async function prepareReset(company: WalkedCompany): Promise<{ body: { token: string; password: string } }> {
  const { user } = await addTestUser(company, { role });
  const { token } = await company.admin.call(userEndpoints.issueResetLink, { params: user });
  return { body: { token, password } };
}

async function preparePassenger(company: WalkedCompany): Promise<{ body: { name: string } }> {
  const body = { name: `Íñigo ${createUniqueText()}` };
  const params = await addTestService(company, { passengers: [body] });
  await company.admin.call(serviceEndpoints.cancel, { params, body: { reason: "Vuelo cancelado" } });
  return { body };
}

export const ACCOUNT_PREPARATIONS = [
  definePreparation(authEndpoints.login, ({ code }) => ({ body: { companyCode: code, email, password } })),
  definePreparation(authEndpoints.refresh, prepareSession),
  definePreparation(authEndpoints.logout, prepareSession),
  definePreparation(authEndpoints.inspectInvitation, prepareInvitation),
  definePreparation(authEndpoints.acceptInvitation, prepareInvitation),
  definePreparation(authEndpoints.requestPasswordReset, ({ code }) => ({ body: { companyCode: code, email } })),
  definePreparation(authEndpoints.inspectPasswordReset, prepareReset),
  definePreparation(authEndpoints.acceptPasswordReset, prepareReset),
  definePreparation(accountEndpoints.changePassword, async (company) => ({
    client: await addTestUser(company, { role }),
    body: { currentPassword: password, password: "another-password" },
  })),
  definePreparation(signupEndpoints.create, () => ({
    body: {
      code: createUniqueText(),
      name: "Traslados Nuevos S.L.",
      taxId: "B12345674",
      adminName: "Ana Admin",
      adminEmail: email,
      adminPassword: password,
    },
  })),
  definePreparation(userEndpoints.renewInvitation, async (company) => ({
    params: await inviteUser(company),
    body: { sendEmail: true },
  })),
  definePreparation(userEndpoints.revokeSessions, async (company) => ({
    params: (await addTestUser(company, { role })).user,
  })),
  definePreparation(privacyEndpoints.downloadExport, async ({ admin }) => {
    const { url } = await admin.call(privacyEndpoints.createExportLink);
    return { query: { token: new URL(url).searchParams.get("token")! } };
  }),
  definePreparation(privacyEndpoints.exportUser, ({ driver }) => ({ params: driver.user })),
  definePreparation(privacyEndpoints.eraseUser, async (company) => {
    const { user } = await addTestDriver(company);
    return { params: await company.admin.call(userEndpoints.update, { params: user, body: { active: false } }) };
  }),
  definePreparation(privacyEndpoints.findPassenger, preparePassenger),
  definePreparation(privacyEndpoints.exportPassenger, preparePassenger),
  definePreparation(privacyEndpoints.erasePassenger, preparePassenger),
];
