import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { Icon, type IconName } from "../ui";

type Props = { uri?: string | null; icon?: IconName };

/** Decorative. Shows `icon` when there is no `uri`. */
export function ThumbnailTile({ uri, icon = "image-outline" }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.tile}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={24} color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.control + spacing.sm,
    aspectRatio: 1,
    overflow: "hidden",
    backgroundColor: colors.tint,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
