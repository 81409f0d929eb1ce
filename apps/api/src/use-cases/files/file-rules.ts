import type { FilePurpose } from "@traslia/shared/contract/files";
import type { Permission } from "@traslia/shared/domain/permissions";
import type { UserContext } from "../../db/tenant-context";
import { isOnReadableDocument } from "../../repositories/documents";
import { isOwnReceipt } from "../../repositories/expenses";

export type FileRule = {
  uploadPermission: Permission;
  /** Reads every file of the purpose. The uploader always reads their own. */
  readPermission: Permission;
  /** For a caller without `readPermission`: whether the file is attached to a record that the caller may read. */
  isOnOwnRecord?: (context: UserContext, fileId: string) => Promise<boolean>;
  allowsPdf: boolean;
  imageFormat: "jpeg" | "png";
  /** An image is scaled down to fit a square with this side. */
  maxSidePixels: number;
};

const SERVICE_ATTACHMENT_RULE: FileRule = {
  uploadPermission: "services:read",
  readPermission: "services:manage",
  allowsPdf: true,
  imageFormat: "jpeg",
  maxSidePixels: 2000,
};

export const FILE_RULES: Record<FilePurpose, FileRule> = {
  receipt: { ...SERVICE_ATTACHMENT_RULE, isOnOwnRecord: isOwnReceipt },
  incident: SERVICE_ATTACHMENT_RULE,
  document: {
    uploadPermission: "fleet:manage",
    readPermission: "fleet:manage",
    isOnOwnRecord: isOnReadableDocument,
    allowsPdf: true,
    imageFormat: "jpeg",
    maxSidePixels: 2400,
  },
  logo: {
    uploadPermission: "company:manage",
    readPermission: "account:use",
    allowsPdf: false,
    imageFormat: "png",
    maxSidePixels: 480,
  },
};
