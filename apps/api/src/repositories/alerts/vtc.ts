import { VTC_SETUP_FAILURES } from "@traslia/shared/domain/vtc/vtc-failures";
import { and, isNotNull, isNull, lt, not, or, sql } from "drizzle-orm";
import { hasVtcIssue, services } from "../../db/schema/services";
import { isOneOf } from "../../db/tenant-table";
import { NOW_PLACEHOLDER } from "../core/tenant-filter";
import { isVtcPending } from "../vtc-services";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery, isRecentOrFuture, isSoonToStart } from "./service-alert-query";

const { vtcFailure: failure, vtcDueAt } = services;

/** A first automatic attempt has a minute to succeed. */
export const vtcNotSentAlerts = defineAlertSource(
  "vtc_not_sent",
  "services:manage",
  defineServiceAlertQuery({
    where: and(
      isVtcPending,
      isRecentOrFuture,
      isSoonToStart,
      or(isNotNull(failure), isNull(vtcDueAt), lt(vtcDueAt, sql`${NOW_PLACEHOLDER} - interval '1 minute'`)),
    ),
    details: { failure },
  }),
);

/** A failed start or cancellation, a possible duplicate, or a refusal that `vtc_not_sent` does not report yet. */
export const vtcIssueAlerts = defineAlertSource(
  "vtc_issue",
  "services:manage",
  defineServiceAlertQuery({
    where: and(
      hasVtcIssue(services),
      isRecentOrFuture,
      or(not(isVtcPending), and(not(isSoonToStart), isNull(vtcDueAt), not(isOneOf(failure, VTC_SETUP_FAILURES)))),
    ),
    variant: sql`coalesce(${failure}, 'duplicate')`,
    details: { failure },
  }),
);
