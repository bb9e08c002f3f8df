// The default clean-up yields first, which lets a list's timer update it outside `act`.
import "@testing-library/react-native/dont-cleanup-after-each";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-font", () => ({ isLoaded: () => true }));

// react-native-draggable-flatlist calls the deprecated InteractionManager. Other warnings still show.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const warnOnce = jest.requireActual(
    "react-native/Libraries/Utilities/warnOnce"
  ).default;
  return {
    __esModule: true,
    default: (key, message) =>
      key !== "interaction-manager-deprecated" && warnOnce(key, message),
  };
});
