export const account = {
  more: "Más",
  title: "Mi cuenta",
  language: "Idioma",
  signOut: "Cerrar sesión",
};
