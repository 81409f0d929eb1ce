import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import { desc, gte, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../db/prepared-query";
import { agencies } from "../../db/schema/customers";
import { isAwaitingAnswer, transferRequests as requests } from "../../db/schema/transfer-requests";
import { COMPANY_PLACEHOLDER, joinByReference, whereInCompany } from "../core/tenant-filter";
import { defineAlertSource, MAX_ALERT_COUNT } from "./alert-source";

const ANSWER_ALERT_LIFETIME_MS = 7 * DAY_MS;

const getPendingQuery = definePreparedQuery((tx) => {
  const { id, start, pickup, dropoff, amendment } = requests;
  return tx
    .select({ id, start, pickup, dropoff, amendment, agencyName: agencies.name })
    .from(requests)
    .innerJoin(agencies, joinByReference(requests, requests.agencyId, agencies))
    .where(whereInCompany(COMPANY_PLACEHOLDER, requests, isAwaitingAnswer(requests)))
    .orderBy(start, id)
    .limit(MAX_ALERT_COUNT);
});

export const transferRequestAlerts = [
  defineAlertSource("request_pending", "services:manage", async ({ tx, companyId }) =>
    (await getPendingQuery(tx).execute({ companyId })).map(({ id, amendment, ...details }) => ({
      targetId: id,
      variant: amendment?.kind,
      details: { ...details, amendmentKind: amendment?.kind ?? null },
    })),
  ),
  defineAlertSource("request_answered", "requests:submit", async (context) => {
    const isOwn = sql`${requests.agencyId} = ${context.actor.agencyId}`;
    const isRecent = gte(requests.answeredAt, addMilliseconds(context.now, -ANSWER_ALERT_LIFETIME_MS));
    const rows = await context.tx
      .select()
      .from(requests)
      .where(whereInCompany(context, requests, isOwn, isRecent))
      .orderBy(desc(requests.answeredAt))
      .limit(MAX_ALERT_COUNT);
    return rows.map((row) => ({
      targetId: row.id,
      variant: `${row.answerKind}:${row.answeredAt}`,
      details: { ...row, answerKind: row.answerKind! },
    }));
  }),
];
