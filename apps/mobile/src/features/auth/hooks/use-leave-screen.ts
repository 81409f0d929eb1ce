import { CommonActions, useNavigation } from "@react-navigation/native";

/** Returns to the navigator's first screen. If that is the sign-in screen, it receives `company`. */
export function useLeaveScreen(company?: string): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(({ routeNames: [name] }) =>
      CommonActions.reset({
        routes: [{ name: name!, params: company && name === "SignIn" ? { company } : undefined }],
      }),
    );
}
