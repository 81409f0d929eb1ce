import { expenseEndpoints } from "@traslia/shared/contract/expenses";
import { handoverEndpoints } from "@traslia/shared/contract/handovers";
import { createExpense, deleteExpense, updateExpense } from "../../use-cases/expenses/correct-expenses";
import { correctHandover } from "../../use-cases/handovers/correct-handover";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const serviceResultRoutes: Route[] = [
  bindEndpoint(expenseEndpoints.create, (context, { body }) => createExpense(context, body)),
  bindEndpoint(expenseEndpoints.update, (context, { params, body }) => updateExpense(context, params.id, body)),
  bindEndpoint(expenseEndpoints.remove, (context, { params }) => deleteExpense(context, params.id)),
  bindEndpoint(handoverEndpoints.update, (context, { params, body }) => correctHandover(context, params.id, body)),
];
