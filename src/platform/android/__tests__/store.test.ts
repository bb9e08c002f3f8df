import AsyncStorage from "@react-native-async-storage/async-storage";
import { store } from "../store";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock"
  )
);

test("reads a written value", async () => {
  await store.set("timers", "[]");

  expect(await store.get("timers")).toBe("[]");
});

test("a removed key reads as null", async () => {
  await store.set("clips", "[]");
  await store.remove("clips");

  expect(await store.get("clips")).toBeNull();
});

test("a read error rejects instead of reading as null", async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("Row too big"));

  await expect(store.get("timers")).rejects.toThrow("Row too big");
});
