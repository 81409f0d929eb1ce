import { useEffect, useState, type ReactNode } from "react";
import { Modal } from "react-native";

export type WindowProps = { title: string; onShow?: () => void; onDismiss: () => void; children: ReactNode };

export function ModalWindow({ title, onShow, onDismiss, children }: WindowProps): ReactNode {
  // react-native-web's Modal restores the focus only if no field inside it has `autoFocus`.
  const [opener] = useState(() => globalThis.document?.activeElement as HTMLElement | undefined);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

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
