export { FailureMessage } from "./failure-message";
export { NoResults } from "./no-results";
export { QueryBoundary } from "./query-boundary";
export { ScreenQueryBoundary } from "./screen-query-boundary";
