export { NewPasswordField } from "./components/new-password-field";
export { linkScreens, signInScreens } from "./screen-definitions";
