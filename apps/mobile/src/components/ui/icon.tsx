import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { colors } from "@/theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 20, color = colors.muted }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
