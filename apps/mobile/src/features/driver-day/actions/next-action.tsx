import { isRecordAction, isStartBlocked } from "@traslia/shared/domain/services/driver-action";
import type { ReactNode } from "react";
import type { OwnService } from "@/services/outbox/apply-entries";
import { ActionButton } from "./action-button";
import { BlockedStart } from "./blocked-start";

type Props = { service: OwnService };

export function NextAction({ service }: Props): ReactNode {
  const { state, arrivedAt, boardedAt, isWithdrawn, rejectedEntries } = service;
  if (isWithdrawn || rejectedEntries.some(({ action }) => !isRecordAction(action))) return null;
  return (
    <>
      {state === "assigned" && <ActionButton variant="primary" service={service} type="confirm" />}
      {state === "confirmed" &&
        (isStartBlocked(service) ? (
          <BlockedStart service={service} />
        ) : (
          <ActionButton variant="primary" service={service} type="start" />
        ))}
      {state === "started" && !boardedAt && <ActionButton service={service} type={arrivedAt ? "board" : "arrive"} />}
      {state === "started" && <ActionButton variant="primary" service={service} type="close" />}
      {(state === "assigned" || state === "confirmed") && (
        <ActionButton variant="plain" service={service} type="decline" />
      )}
    </>
  );
}
