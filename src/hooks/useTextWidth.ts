import { useWindowDimensions } from "react-native";

/** The window's width as text feels it: large text makes any phone a narrow one. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
