import type { ScreenDefinition } from "@/navigation/screen-definition";
import { InviteAgencyUserScreen } from "./screens/invite-agency-user-screen";
import { InviteUserScreen } from "./screens/invite-user-screen";
import { UserEditorScreen } from "./screens/user-editor-screen";
import { UsersScreen } from "./screens/users-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Users: undefined;
    InviteUser: { driverId?: string; name?: string } | undefined;
    User: { id: string };
    InviteAgencyUser: { agencyId: string; name?: string; email?: string };
  }
}

const permission = "users:manage";

export const userScreens: ScreenDefinition[] = [
  {
    name: "Users",
    path: "settings/users",
    titleKey: "users.list.title",
    component: UsersScreen,
    permission,
    settings: { group: "access", icon: "key-outline", descriptionKey: "users.description" },
  },
  {
    name: "InviteUser",
    path: "settings/users/new",
    titleKey: "users.list.add",
    component: InviteUserScreen,
    permission,
  },
  {
    name: "InviteAgencyUser",
    path: "agencies/:agencyId/invite",
    titleKey: "requests.access.invite",
    component: InviteAgencyUserScreen,
  },
  { name: "User", path: "settings/users/:id", titleKey: "users.user", component: UserEditorScreen, permission },
];
