export { CandidateBadge, IssueBadge } from "./components/issue-badge";
export { IssueNotices } from "./components/issue-notices";
export { CandidateChips } from "./components/candidate-chips";
export { describeAssignment, describeResource } from "./describe-assignment";
export { DragArea } from "./drag/drag-area";
export { DragItemView } from "./drag/drag-item-view";
export { useDragStore } from "./drag/drag-store";
export { DropRegion } from "./drag/drop-region";
export { getDayQueryOptions, useDayPlan, type DayPlan } from "./hooks/use-day-plan";
