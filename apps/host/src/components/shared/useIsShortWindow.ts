import { useWindowDimensions } from "react-native";

const shortWindowMaxHeight = 700;

/** True on small phones, where screens use smaller artwork and controls. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= shortWindowMaxHeight;
}
