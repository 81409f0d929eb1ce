export { DeleteRecordButton } from "./delete-record-button";
export { RecordListScreen } from "./record-list-screen";
export { createRecordScreen, NEW_RECORD_ID } from "./create-record-screen";
export { toRecordOptions } from "./record-options";
export { RecordRemoval } from "./record-removal";
export { useCloseAfterSave } from "./use-close-after-save";
