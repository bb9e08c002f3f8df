import { audioRecorder } from "../audio-recorder";
import { files } from "../files";
import { createMockEmitter } from "./mock-emitter";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);
jest.mock("../files", () => ({ files: { remove: jest.fn() } }));
jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: { extension: ".m4a" } },
}));
jest.useFakeTimers();

const FILE_URI = "file:///documents/Audio/recording.m4a";
let mockRecorder;

function mockFinalStatus(status) {
  mockRecorder.stop.mockImplementation(async () =>
    mockRecorder.emit("recordingStatusUpdate", { isFinished: true, ...status })
  );
}

beforeEach(() => {
  files.remove.mockClear();
  mockRecorder = {
    ...createMockEmitter(),
    uri: FILE_URI,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    getStatus: jest.fn(() => ({ durationMillis: 4200 })),
    stop: jest.fn(),
    release: jest.fn(),
  };
  mockFinalStatus({ url: FILE_URI, error: null });
});

test("records into the document directory", async () => {
  await audioRecorder.start();

  expect(mockRecorder.prepareToRecordAsync.mock.lastCall[0].directory).toBe(
    "document"
  );
  expect(mockRecorder.record).toHaveBeenCalledTimes(1);
});

test("stop resolves with the file and its duration", async () => {
  const recording = await audioRecorder.start();

  expect(await recording.stop()).toEqual({
    fileUri: FILE_URI,
    durationMs: 4200,
  });
});

test("stopping twice stops the recorder once", async () => {
  const recording = await audioRecorder.start();

  await Promise.all([recording.stop(), recording.stop()]);

  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
});

test("the screen stays on until the recording stops", async () => {
  const recording = await audioRecorder.start();
  expect(nativeModule.disableScreenTimeout).toHaveBeenCalledTimes(1);
  expect(nativeModule.restoreScreenTimeout).not.toHaveBeenCalled();

  await recording.stop();

  expect(nativeModule.restoreScreenTimeout).toHaveBeenCalledTimes(1);
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
  [undefined, 0],
])("%p dB is level %p", async (metering, expectedLevel) => {
  const recording = await audioRecorder.start();
  mockRecorder.getStatus.mockReturnValue({ metering });

  expect(recording.getLevel()).toBe(expectedLevel);
});

test.each([
  [1, 0.5],
  [100, 1],
])(
  "%d ms after level 0.5 was read, a peak reads as %p",
  async (delayMs, expectedLevel) => {
    const recording = await audioRecorder.start();
    mockRecorder.getStatus.mockReturnValue({ metering: -30 });
    recording.getLevel();

    mockRecorder.getStatus.mockReturnValue({ metering: 0 });
    jest.advanceTimersByTime(delayMs);

    expect(recording.getLevel()).toBe(expectedLevel);
  }
);

test("the level is 0 once the recorder is released", async () => {
  const recording = await audioRecorder.start();
  await recording.stop();
  mockRecorder.getStatus.mockImplementation(() => {
    throw new Error("released");
  });

  expect(recording.getLevel()).toBe(0);
});

test("an unusable recording rejects and is deleted", async () => {
  mockFinalStatus({ url: null, error: "stop failed" });
  const recording = await audioRecorder.start();

  await expect(recording.stop()).rejects.toThrow("stop failed");
  expect(files.remove).toHaveBeenCalledWith(FILE_URI);
});

test("a failed start rejects and leaves nothing behind", async () => {
  mockRecorder.record.mockImplementation(() => {
    throw new Error("start failed");
  });

  await expect(audioRecorder.start()).rejects.toThrow("start failed");
  expect(files.remove).toHaveBeenCalledWith(FILE_URI);
  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  expect(nativeModule.restoreScreenTimeout).toHaveBeenCalledTimes(1);
});
