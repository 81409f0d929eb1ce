import { CommonActions, useNavigation } from "@react-navigation/native";
import { markLinkAsUsed } from "@/navigation/used-links";
import { signIn } from "@/services/session/sign-in";

type LinkScreen = { leaveScreen: () => void; signInFromLink: typeof signIn };

/** For a screen that a single-use link with `token` opened. */
export function useLinkScreen(token: string): LinkScreen {
  const navigation = useNavigation();
  return {
    leaveScreen: () =>
      navigation.dispatch(({ routeNames }) => CommonActions.reset({ routes: [{ name: routeNames[0]! }] })),
    signInFromLink: (requestSession) =>
      signIn(async (transport) => {
        const session = await requestSession(transport);
        markLinkAsUsed(token);
        return session;
      }),
  };
}
