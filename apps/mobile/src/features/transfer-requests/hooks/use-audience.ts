import { useSessionUser } from "@/store/session-store";

export function useAudience(): "office" | "partner" {
  return useSessionUser().role === "partner" ? "partner" : "office";
}
