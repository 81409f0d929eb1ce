// On Android and the web, the most recent modal is on top.
export { ModalWindow as TopmostWindow } from "./modal-window";
