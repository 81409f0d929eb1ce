export const records = {
  activeFilter: "Active",
  archivedFilter: "Archived",
  archived: "Archived",
  archive: "Archive",
  restore: "Restore",
  archivedToast: "{{name}} archived",
  restoredToast: "{{name}} restored",
  deletedToast: "{{name}} deleted",
  deleteTitle: "Delete “{{name}}”?",
  deleteMessage: "This cannot be undone.",
  inUseTitle: "It cannot be deleted",
  inUseMessage:
    "“{{name}}” has services or other records. If you archive it, it keeps its history and is no longer offered for new services.",
};
