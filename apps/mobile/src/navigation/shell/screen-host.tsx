import { useNavigation, useRoute } from "@react-navigation/native";
import { use, useMemo, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenErrorBoundary } from "@/components/feedback/screen-error-boundary";
import { ScreenFrameContext, type ScreenFrame } from "@/theme/screen-frame";
import { ShellContext } from "../screen-definition";
import { useOpenScreen } from "../use-open-screen";
import { ScreenSurface } from "./screen-surface";

/** Renders the current route's screen inside its own error boundary, as a page or a side panel. */
export function ScreenHost(): ReactNode {
  const { t } = useTranslation();
  const { name, params } = useRoute();
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const { screens, bottomBarScreens, hasSidebar } = use(ShellContext);
  const { component, menu, titleKey, panelWidth } = screens.find((screen) => screen.name === name)!;
  const title = t(titleKey);

  const frame = useMemo((): ScreenFrame => {
    if (!menu)
      return {
        name,
        title,
        isWide: false,
        isSidePanel: hasSidebar,
        hasBottomBar: false,
        goBack: () => navigation.goBack(),
      };
    const isUnderMore = !hasSidebar && !bottomBarScreens.some((screen) => screen.name === name);
    return {
      name,
      title,
      isWide: hasSidebar,
      isSidePanel: false,
      hasBottomBar: !hasSidebar,
      goBack: isUnderMore ? () => openScreen("More") : undefined,
    };
  }, [name, title, menu, hasSidebar, bottomBarScreens, navigation, openScreen]);

  const Component = component as ComponentType<object>;
  return (
    <ScreenSurface isSidePanel={frame.isSidePanel} title={title} width={panelWidth} onClose={() => navigation.goBack()}>
      <ScreenFrameContext value={frame}>
        <ScreenErrorBoundary>
          <Component {...params} />
        </ScreenErrorBoundary>
      </ScreenFrameContext>
    </ScreenSurface>
  );
}
