import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useBrowserEvent } from "@/hooks/use-browser-event";
import { colors, shadows, sizes } from "@/theme/tokens";

type Props = { title: string; width?: number; onClose: () => void; children: ReactNode };

export function SidePanel({ title, width = sizes.panelWidth, onClose, children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const panelRef = useRef<ComponentRef<typeof View>>(null);

  // Tab continues inside the panel instead of on the page below it.
  useEffect(() => {
    if (isFocused) panelRef.current?.focus();
  }, [isFocused]);

  // An open dialog handles Escape itself, also on keyup.
  useBrowserEvent(
    "keyup",
    ({ key }) => key === "Escape" && !document.querySelector("[aria-modal]") && onClose(),
    isFocused,
  );

  return (
    <View style={[styles.overlay, isFocused && styles.scrim]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <View ref={panelRef} role="dialog" aria-label={title} tabIndex={-1} style={[styles.panel, { width }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, flexDirection: "row" },
  scrim: { backgroundColor: colors.scrim },
  backdrop: { flex: 1, cursor: "auto" },
  panel: {
    maxWidth: "100%",
    backgroundColor: colors.page,
    boxShadow: shadows.overlay,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
