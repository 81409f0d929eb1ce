import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { colors, shadows, sizes } from "@/theme/tokens";
import { usePanelKeyboard } from "./use-panel-keyboard";

type Props = { isSidePanel: boolean; title: string; width?: number; onClose: () => void; children: ReactNode };

/** A page or a side panel. Both have one element tree, so a form keeps its state when the window changes width. */
export function ScreenSurface({ isSidePanel, title, width = sizes.panelWidth, onClose, children }: Props): ReactNode {
  const isTopPanel = useIsFocused() && isSidePanel;
  const panelRef = usePanelKeyboard({ isSidePanel, isTopPanel, onClose });
  const panelProps = { role: "dialog", "aria-label": title, tabIndex: -1 } as const;

  return (
    <View role="main" style={[styles.container, isTopPanel && styles.scrim]}>
      {isSidePanel && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />}
      <View
        ref={panelRef}
        {...(isSidePanel && panelProps)}
        style={isSidePanel ? [styles.panel, { width }] : styles.page}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: "row" },
  scrim: { backgroundColor: colors.scrim },
  backdrop: { flex: 1, cursor: "auto" },
  page: { flex: 1 },
  panel: {
    maxWidth: "100%",
    backgroundColor: colors.page,
    boxShadow: shadows.overlay,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
