export const account = {
  more: "More",
  title: "My account",
  language: "Language",
  signOut: "Sign out",
};
