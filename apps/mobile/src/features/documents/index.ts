export { DocumentRow } from "./components/document-row";
export { DocumentStatusBadge } from "./components/document-status-badge";
export { ownDocumentScreens } from "./screen-definitions";
