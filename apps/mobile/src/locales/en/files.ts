export const files = {
  export: "Export to Excel",
  source: { camera: "Take photo", library: "Gallery", document: "File", originalImage: "Choose image" },
  view: "View: {{label}}",
  download: "Download",
  remove: "Remove",
  cameraDenied: "No permission for the camera. Allow it in Settings, pick from the gallery, or save without a photo.",
  unreadable: "That file could not be read. Try another one.",
};
