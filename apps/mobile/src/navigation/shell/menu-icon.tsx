import type { ReactNode } from "react";
import { Icon } from "@/components/ui";
import { colors } from "@/theme/tokens";
import type { MenuEntry } from "../screen-definition";

type Props = { menu: MenuEntry; isActive: boolean };

export function MenuIcon({ menu, isActive }: Props): ReactNode {
  return (
    <Icon
      name={isActive ? menu.icon : `${menu.icon}-outline`}
      size={22}
      color={isActive ? colors.primary : colors.muted}
    />
  );
}
