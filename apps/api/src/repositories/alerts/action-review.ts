import { inArray } from "drizzle-orm";
import { actionReviews } from "../../db/schema/action-reviews";
import { services } from "../../db/schema/services";
import { subqueryBuilder } from "../../db/subquery-builder";
import { isOneOf } from "../../db/tenant-table";
import { COMPANY_PLACEHOLDER, whereInCompany } from "../core/tenant-filter";
import { defineAlertSource } from "./alert-source";
import { defineServiceAlertQuery } from "./service-alert-query";

const pendingServiceIds = subqueryBuilder
  .select({ serviceId: actionReviews.serviceId })
  .from(actionReviews)
  .where(whereInCompany(COMPANY_PLACEHOLDER, actionReviews, isOneOf(actionReviews.state, ["pending"])));

/** One alert per service, because the office reviews a service's refused actions together. */
export const actionReviewAlerts = defineAlertSource(
  "action_review",
  "services:manage",
  defineServiceAlertQuery({ where: inArray(services.id, pendingServiceIds) }),
);
