export const records = {
  activeFilter: "Activos",
  archivedFilter: "Archivados",
  archived: "Archivado",
  archive: "Archivar",
  restore: "Recuperar",
  archivedToast: "Has archivado: {{name}}",
  restoredToast: "Has recuperado: {{name}}",
  deletedToast: "Has eliminado: {{name}}",
  deleteTitle: "¿Eliminar «{{name}}»?",
  deleteMessage: "No se puede deshacer.",
  inUseTitle: "No se puede eliminar",
  inUseMessage:
    "«{{name}}» tiene servicios u otros datos asociados. Si lo archivas, conserva su historial y deja de ofrecerse en los servicios nuevos.",
};
