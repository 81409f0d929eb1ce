import type { ReactNode } from "react";
import { useLocationSharing } from "@/features/location-sharing";
import { useOwnServices } from "../hooks/use-own-services";

/** Render once for as long as a driver is signed in. */
export function LocationTracker(): ReactNode {
  useLocationSharing(useOwnServices().data);
  return null;
}
