import type { SessionUser, Tenant } from "@traslia/shared/contract/auth";
import { createContext, use } from "react";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "./persist-options";

type SessionState = {
  /** The remembered company, which outlives a sign-out. */
  tenant: Pick<Tenant, "code" | "name"> | null;
  user: SessionUser | null;
  /** Whether the server has yet to learn of a sign-out. */
  isRevocationPending: boolean;
};

export const useSessionStore = create(
  persist(
    (): SessionState => ({ tenant: null, user: null, isRevocationPending: false }),
    createPersistOptions("session"),
  ),
);

export const SessionUserContext = createContext<SessionUser | null>(null);

export function useSessionUser(): SessionUser {
  const user = use(SessionUserContext);
  if (!user) throw new Error("useSessionUser requires a signed-in navigator");
  return user;
}
