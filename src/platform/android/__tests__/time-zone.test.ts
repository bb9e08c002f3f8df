import { timeZone } from "../time-zone";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);

test("the offset of one instant follows a zone change", () => {
  nativeModule.getUtcOffsetMs
    .mockReturnValueOnce(3_600_000)
    .mockReturnValueOnce(0);

  const offsets = [
    timeZone.getUtcOffsetMs(1000),
    timeZone.getUtcOffsetMs(1000),
  ];

  expect(offsets).toEqual([3_600_000, 0]);
});
