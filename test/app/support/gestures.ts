import { act, fireEvent } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { systemEvent, wait } from "./app";
import { closest, isShown, nativeViews, viewsOfType } from "./view";

const WIDTH = 350;
const ROW_HEIGHT = 90;

const layOut = (view, layout) => fireEvent(view, "layout", { nativeEvent: { layout } });

/** Drags a row sideways and lets go. Leftwards is negative. */
export async function swipe(row, distance) {
  const isPan = ({ props }) => props.gesture?.handlerName === "PanGestureHandler";
  const { handlerTag } = closest(row, isPan).props.gesture;
  const send = (name, event) =>
    DeviceEventEmitter.emit(name, { handlerTag, translationX: distance, velocityX: 0, ...event });

  layOut(row, { x: 0, y: 0, width: WIDTH, height: ROW_HEIGHT });
  await wait(20);
  act(() => {
    send("onGestureHandlerStateChange", { oldState: State.UNDETERMINED, state: State.BEGAN });
    send("onGestureHandlerStateChange", { oldState: State.BEGAN, state: State.ACTIVE });
    send("onGestureHandlerEvent", { state: State.ACTIVE });
    send("onGestureHandlerStateChange", { oldState: State.ACTIVE, state: State.END });
  });
  await wait(1500);
}

export const list = () => nativeViews((view) => view.props.renderItem && isShown(view))[0];

/** Lays out the rows that the list holds, and scrolls to the last of them. */
export async function scrollToEnd() {
  const window = { width: WIDTH, height: 600 };
  const height = list().props.data.length * ROW_HEIGHT;
  layOut(list(), { x: 0, y: 0, ...window });
  fireEvent(list(), "contentSizeChange", WIDTH, height);
  for (let batch = 0; batch < 8; batch += 1) {
    for (const cell of list().findAll(({ props }) => props.onCellLayout)) {
      const layout = { x: 0, y: cell.props.index * ROW_HEIGHT, width: WIDTH, height: ROW_HEIGHT };
      layOut(cell.findByType("View"), layout);
    }
    fireEvent.scroll(list(), {
      timeStamp: Date.now(),
      nativeEvent: {
        contentOffset: { x: 0, y: height - window.height },
        contentSize: { width: WIDTH, height },
        layoutMeasurement: window,
      },
    });
    await wait(100);
  }
}

/** Android gives its back button to an open dialog, and otherwise to the app. */
export async function pressHardwareBack() {
  const [dialog] = viewsOfType("Modal");
  if (!dialog) return systemEvent("hardwareBackPress");
  act(() => dialog.props.onRequestClose());
  await wait();
}
