export { ClosingFields } from "./components/closing-fields";
export { ExpenseFields } from "./components/expense-fields";
export { ExpenseRow } from "./components/expense-row";
export { IncidentRow } from "./components/incident-row";
export { KmField } from "./components/km-field";
export { useActionDescription } from "./hooks/use-action-description";
