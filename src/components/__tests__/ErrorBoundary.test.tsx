import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "../ErrorBoundary";

test("Start again remounts a screen that failed to render", () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error("render failed");
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>
  );

  shouldThrow = false;
  fireEvent.press(screen.getByText("Start again"));
  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
