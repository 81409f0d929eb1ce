import { CommonActions, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Changes the current screen's URL parameters, so that its filters survive a reload. */
export function useSetParams<Params extends object>(): (changes: Partial<Params>) => void {
  const navigation = useNavigation();
  return useCallback((changes) => navigation.dispatch(CommonActions.setParams(changes)), [navigation]);
}
