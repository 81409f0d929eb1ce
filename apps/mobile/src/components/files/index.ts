export { ExportButton } from "./export-button";
export { FileField } from "./file-field";
export { FileThumbnail } from "./file-thumbnail";
export { OpenFileButton } from "./open-file-button";
export { PhotoField } from "./photo-field";
