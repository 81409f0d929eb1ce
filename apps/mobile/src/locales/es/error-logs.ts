export const errorLogs = {
  title: "Registro de errores",
  description: "Busca un fallo por la referencia que vio el usuario",
  entry: "Error registrado",
  search: "Buscar por referencia",
  emptyTitle: "No hay errores registrados",
  emptyMessage: "Los fallos de un dispositivo sin conexión aparecen cuando vuelve a conectarse.",
  reference: "Referencia",
  screen: "Pantalla",
  message: "Mensaje",
  stack: "Detalle técnico",
};
