import { VTC_SETUP_FAILURES, type VtcFailure } from "@traslia/shared/domain/vtc/vtc-failures";
import { and, isNotNull, isNull, lt, lte, not, or, sql } from "drizzle-orm";
import { hasVtcIssue, services } from "../../db/schema/services";
import { isOneOf } from "../../db/tenant-table";
import { NOW_PLACEHOLDER } from "../core/tenant-filter";
import { isVtcPending } from "../vtc-services";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery, isRecentOrFuture, isSoonToStart } from "./service-alert-query";

const { vtcFailure: failure, vtcDueAt, vtcMissingFields } = services;

const hasMissingFields = sql`jsonb_array_length(${vtcMissingFields}) > 0`;

/** Only the office can supply missing data, so the alert must fall in the office hours before a dawn service. */
const isIncompleteWithinDay = and(
  hasMissingFields,
  isNull(failure),
  lte(services.start, sql`${NOW_PLACEHOLDER} + interval '24 hours'`),
);

/** A first automatic attempt has a minute to succeed. */
export const vtcNotSentAlerts = defineAlertSource(
  "vtc_not_sent",
  "services:manage",
  defineServiceAlertQuery({
    where: and(
      isVtcPending,
      isRecentOrFuture,
      or(isSoonToStart, isIncompleteWithinDay),
      or(isNotNull(failure), isNull(vtcDueAt), lt(vtcDueAt, sql`${NOW_PLACEHOLDER} - interval '1 minute'`)),
    ),
    details: {
      failure: sql<VtcFailure | null>`coalesce(${failure}, case when ${hasMissingFields} then 'incomplete' end)`,
    },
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
