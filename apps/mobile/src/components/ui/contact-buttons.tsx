import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, type StyleProp, type ViewStyle } from "react-native";
import { showToast } from "@/store/feedback-store";
import { Button } from "./button";

const NAVIGATION_URL_PREFIX = Platform.select({
  ios: "maps://?daddr=",
  android: "geo:0,0?q=",
  default: "https://www.google.com/maps/dir/?api=1&destination=",
});

type Props = { phone?: string | null; address?: string; buttonStyle?: StyleProp<ViewStyle> };

/** Call, WhatsApp and navigate buttons that open the device's own apps. Put them in a `Row`. */
export function ContactButtons({ phone, address, buttonStyle }: Props): ReactNode {
  const { t } = useTranslation();
  const links = [
    { icon: "call-outline", label: t("common.call"), url: phone && `tel:${phone}` },
    // WhatsApp links need the country prefix.
    { icon: "logo-whatsapp", label: "WhatsApp", url: phone?.startsWith("+") && `https://wa.me/${phone.slice(1)}` },
    {
      icon: "navigate-outline",
      label: t("common.navigate"),
      url: address && NAVIGATION_URL_PREFIX + encodeURIComponent(address),
    },
  ] as const;

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t("common.noAppForLink")));
  }

  return links.map(({ url, ...link }) =>
    url ? <Button key={link.icon} isIconOnly {...link} onPress={() => openLink(url)} style={buttonStyle} /> : null,
  );
}
