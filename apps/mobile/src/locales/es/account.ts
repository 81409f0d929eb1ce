export const account = {
  more: "Más",
  title: "Mi cuenta",
  language: "Idioma",
  signOut: "Cerrar sesión",
  changePassword: "Cambiar contraseña",
  currentPassword: "Contraseña actual",
  currentPasswordHint: "Si no tienes o no la recuerdas, cierra sesión y pulsa «¿Has olvidado la contraseña?».",
  newPassword: "Contraseña nueva",
  otherSessionsHint: "Se cerrará la sesión en tus otros dispositivos.",
};
