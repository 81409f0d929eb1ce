export const files = {
  export: "Exportar a Excel",
  source: { camera: "Hacer foto", library: "Galería", document: "Archivo", originalImage: "Elegir imagen" },
  view: "Ver: {{label}}",
  download: "Descargar",
  remove: "Quitar",
  cameraDenied: "Sin permiso para la cámara. Actívalo en los ajustes, elige una foto de la galería o guarda sin foto.",
  unreadable: "No se ha podido leer ese archivo. Prueba con otro.",
};
