import { fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "../Touchable";

let timeStamp = 0;

function tapAfter(delayMs, label, pageY) {
  timeStamp += delayMs;
  fireEvent(screen.getByLabelText(label), "pressIn", {
    timeStamp,
    nativeEvent: { pageX: 0, pageY },
  });
  fireEvent.press(screen.getByLabelText(label));
}

test.each([
  ["ignores a double tap that began on another control", 200, 0, 0],
  ["accepts a later tap at the same point", 500, 0, 1],
  ["accepts a quick tap at another point", 200, 100, 1],
])("ignoresSecondTap %s", (_name, delayMs, pageY, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="First" />
      <Touchable aria-label="Second" ignoresSecondTap onPress={onPress} />
    </>
  );
  tapAfter(10_000, "First", 0);
  tapAfter(delayMs, "Second", pageY);
  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
