import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OfficeContactCard } from "@/components/office-contact-card";
import { Card, Icon, ListRow, Row, Screen } from "@/components/ui";
import { ShellContext } from "@/navigation/screen-definition";
import { MenuBadge } from "@/navigation/shell/menu-badge";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useSessionUser } from "@/store/session-store";
import { AccountCard } from "../components/account-card";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { company, role } = useSessionUser();
  const { menuScreens, bottomBarScreens, hasSidebar } = use(ShellContext);
  const openScreen = useOpenScreen();
  const otherScreens = hasSidebar ? [] : menuScreens.filter((screen) => !bottomBarScreens.includes(screen));

  return (
    <Screen isNarrow title={t(hasSidebar ? "account.title" : "account.more")} subtitle={company.name}>
      {otherScreens.length > 0 && (
        <Card isFlush>
          {otherScreens.map(({ name, titleKey, menu }) => (
            <ListRow
              key={name}
              icon={`${menu.icon}-outline`}
              title={t(titleKey)}
              accessory={
                <Row>
                  <MenuBadge menu={menu} />
                  <Icon name="chevron-forward" size={16} />
                </Row>
              }
              onPress={() => openScreen(name)}
            />
          ))}
        </Card>
      )}
      {(role === "driver" || role === "partner") && <OfficeContactCard />}
      <AccountCard />
    </Screen>
  );
}
