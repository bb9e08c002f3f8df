import { setImmediate as flushPromises } from "node:timers/promises";
import { sms } from "../sms";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);
jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

const NUMBER = "+12025550101";
const OTHER_NUMBER = "+12025550102";
const RESULT_OK = -1;
const RESULT_ERROR_NO_SERVICE = 4;

function emitPartResult(number, partIndex, resultCode) {
  const [messageId] = nativeModule.sendSms.mock.calls.find(
    (call) => call[1] === number
  );
  nativeModule.emit("onSmsPartResult", { messageId, partIndex, resultCode });
}

test.each([
  { hasTelephony: false, hasDefaultSim: false, expected: "unsupported" },
  { hasTelephony: true, hasDefaultSim: false, expected: "noDefaultSim" },
  { hasTelephony: true, hasDefaultSim: true, expected: "available" },
])(
  "reports the availability $expected",
  async ({ hasTelephony, hasDefaultSim, expected }) => {
    nativeModule.hasTelephony.mockResolvedValue(hasTelephony);
    nativeModule.hasDefaultSmsSubscription.mockResolvedValue(hasDefaultSim);

    expect(await sms.getAvailability()).toBe(expected);
  }
);

test.each([
  [-1, "sent"],
  [0, "error"],
  [1, "error"],
  [2, "radioOff"],
  [4, "noService"],
  [5, "limitExceeded"],
  [9, "radioOff"],
])("result code %i is %s", async (resultCode, expectedResult) => {
  const results = sms.sendMessage(NUMBER, ["Hello"]);

  emitPartResult(NUMBER, 0, resultCode);

  expect(await results).toEqual([expectedResult]);
});

test("stays pending while one part is unreported", async () => {
  const onResults = jest.fn();
  sms.sendMessage(NUMBER, ["one", "two"]).then(onResults);

  emitPartResult(NUMBER, 1, RESULT_OK);
  emitPartResult(NUMBER, 1, RESULT_OK);
  await flushPromises();

  expect(onResults).not.toHaveBeenCalled();
});

test("orders results by part, not by arrival", async () => {
  const results = sms.sendMessage(NUMBER, ["one", "two"]);

  emitPartResult(NUMBER, 1, RESULT_ERROR_NO_SERVICE);
  emitPartResult(NUMBER, 0, RESULT_OK);

  expect(await results).toEqual(["sent", "noService"]);
});

test("keeps the results of concurrent messages apart", async () => {
  const results = Promise.all([
    sms.sendMessage(NUMBER, ["Hello"]),
    sms.sendMessage(OTHER_NUMBER, ["Hello"]),
  ]);

  emitPartResult(OTHER_NUMBER, 0, RESULT_ERROR_NO_SERVICE);
  emitPartResult(NUMBER, 0, RESULT_OK);

  expect(await results).toEqual([["sent"], ["noService"]]);
});

test("stops listening after the last part", async () => {
  const results = sms.sendMessage(NUMBER, ["Hello"]);
  emitPartResult(NUMBER, 0, RESULT_OK);
  await results;

  expect(nativeModule.listenerCount("onSmsPartResult")).toBe(0);
});

test("rejects and stops listening when submission fails", async () => {
  nativeModule.sendSms.mockRejectedValue(new Error("SecurityException"));

  await expect(sms.sendMessage(NUMBER, ["Hello"])).rejects.toThrow(
    "SecurityException"
  );
  expect(nativeModule.listenerCount("onSmsPartResult")).toBe(0);
});
