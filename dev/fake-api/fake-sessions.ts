import type { Session } from "@traslia/shared/contract/auth";
import type { Role } from "@traslia/shared/domain/permissions";
import { DEFAULT_TIME_ZONE } from "@traslia/shared/domain/time/local-time";

export function createFakeId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, "0")}`;
}

export const FAKE_COMPANY = {
  id: createFakeId(1),
  code: "FAKE01",
  name: "Fake Transfers S.L.",
  timeZone: DEFAULT_TIME_ZONE,
  phone: null,
  taxType: "iva" as const,
};

function createFakeSession(role: Role, sequenceNumber: number): Required<Session> {
  return {
    accessToken: `fake-access-token-${role}`,
    refreshToken: `fake-refresh-token-${role}`,
    user: {
      id: createFakeId(sequenceNumber),
      companyId: FAKE_COMPANY.id,
      role,
      name: `Fake ${role}`,
      email: `${role}@fake.example`,
      driverId: role === "driver" ? createFakeId(2) : null,
      agencyId: role === "partner" ? createFakeId(3) : null,
      company: FAKE_COMPANY,
    },
  };
}

export const FAKE_SESSIONS: Record<Role, Required<Session>> = {
  admin: createFakeSession("admin", 11),
  dispatcher: createFakeSession("dispatcher", 12),
  driver: createFakeSession("driver", 13),
  partner: createFakeSession("partner", 14),
};
