import { act, screen } from "@testing-library/react-native";

/** Nothing lays views out under jest, and tiles and charts draw only once they know their size. */
export function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 640 } };
  const measured = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === "View" && props.onLayout,
  );
  return act(async () => {
    for (const view of measured) view.props.onLayout({ nativeEvent, persist() {} });
  });
}
