import type { ReactNode } from "react";
import { Modal } from "react-native";

export type WindowProps = { title: string; onShow?: () => void; onDismiss: () => void; children: ReactNode };

export function ModalWindow({ title, onShow, onDismiss, children }: WindowProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      // The default on an iPhone is portrait only.
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={title}
      onShow={onShow}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
