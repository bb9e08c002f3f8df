import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { HOUR_MS } from "@/constants/time";
import { pickers } from "../pickers";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);
jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

/**
 * Mocks a dialog in which the user changes `date` or `time` and taps OK. Like
 * the library, it works in the phone's zone unless `timeZoneName` is given.
 * Returns an object that receives the date and time that the dialog opened with.
 */
function mockDialog(phoneOffsetHours, { date, time }) {
  const initialFields = {};
  DateTimePickerAndroid.open.mockImplementation(
    ({ value, timeZoneName, onValueChange }) => {
      const offsetMs = timeZoneName === "UTC" ? 0 : phoneOffsetHours * HOUR_MS;
      const localText = new Date(value.getTime() + offsetMs).toISOString();
      initialFields.date = localText.slice(0, 10);
      initialFields.time = localText.slice(11, 16);

      const localMs = Date.parse(
        `${date ?? initialFields.date}T${time ?? initialFields.time}Z`
      );
      onValueChange({}, new Date(localMs - offsetMs));
    }
  );
  return initialFields;
}

describe.each([
  ["Los Angeles", -8],
  ["Auckland", 13],
])("in %s", (_city, offsetHours) => {
  test("the date picker opens on the initial date", async () => {
    const initialFields = mockDialog(offsetHours, {});

    await pickers.pickDate("2027-02-01");

    expect(initialFields.date).toBe("2027-02-01");
  });

  test("picking 1 February gives 2027-02-01", async () => {
    mockDialog(offsetHours, { date: "2027-02-01" });

    expect(await pickers.pickDate("2027-01-15")).toBe("2027-02-01");
  });

  test("the time picker opens on the initial time", async () => {
    const initialFields = mockDialog(offsetHours, {});

    await pickers.pickTime("08:30");

    expect(initialFields.time).toBe("08:30");
  });

  test.each([
    ["12:00 AM", "00:00"],
    ["12:00 PM", "12:00"],
    ["11:59 PM", "23:59"],
  ])("picking %s gives %s", async (_label, time) => {
    mockDialog(offsetHours, { time });

    expect(await pickers.pickTime("08:30")).toBe(time);
  });
});

describe("with a minimum date", () => {
  const options = { minimumDate: "2027-02-01" };

  test("an earlier initial date opens on the minimum", async () => {
    const initialFields = mockDialog(-8, {});

    await pickers.pickDate("2026-12-24", options);

    expect(initialFields.date).toBe("2027-02-01");
  });

  test("picking the day before gives the minimum", async () => {
    mockDialog(-8, { date: "2027-01-31" });

    expect(await pickers.pickDate("2027-02-10", options)).toBe("2027-02-01");
  });
});

test.each([
  ["pickDate", "2027-02-01"],
  ["pickTime", "08:30"],
])("%s resolves null on dismissal", async (methodName, initialValue) => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await pickers[methodName](initialValue)).toBeNull();
});

test("rejects when the dialog cannot open", async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onError }) =>
    onError(new Error("no activity"))
  );

  await expect(pickers.pickTime("08:30")).rejects.toThrow("no activity");
});

describe("ringtone", () => {
  const uri = "content://media/internal/audio/media/7";

  test("resolves with the chosen ringtone", async () => {
    nativeModule.pickRingtone.mockResolvedValue({ uri, title: "Chime" });

    expect(await pickers.pickRingtone(null)).toEqual({ uri, title: "Chime" });
  });

  test("a ringtone without a title gets a generic one", async () => {
    nativeModule.pickRingtone.mockResolvedValue({ uri, title: null });

    expect(await pickers.pickRingtone(null)).toEqual({
      uri,
      title: "Ringtone",
    });
  });

  test("resolves null on cancellation", async () => {
    nativeModule.pickRingtone.mockResolvedValue(null);

    expect(await pickers.pickRingtone(uri)).toBeNull();
  });
});

describe("image", () => {
  test("resolves with the URI of the cached copy", async () => {
    const uri = "file:///cache/picked.jpeg";
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri }],
    });

    expect(await pickers.pickImage()).toBe(uri);
  });

  test("resolves null on cancellation", async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickers.pickImage()).toBeNull();
  });
});
