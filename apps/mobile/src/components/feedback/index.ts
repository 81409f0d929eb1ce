export { FailureMessage } from "./failure-message";
export { QueryBoundary } from "./query-boundary";
