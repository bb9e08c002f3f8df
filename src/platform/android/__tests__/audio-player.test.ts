import { setImmediate as flushPromises } from "node:timers/promises";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { audioPlayer } from "../audio-player";
import { createMockEmitter } from "./mock-emitter";
import { nativeModule } from "./mock-native-module";

jest.mock("../../../../modules/device-actions/src/native-module", () =>
  jest.requireActual("./mock-native-module")
);
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const URI = "content://media/internal/audio/media/7";
const IDLE_STATUS = {
  playing: false,
  isBuffering: false,
  isLoaded: false,
  didJustFinish: false,
  error: null,
};
let player;

beforeEach(() => {
  player = {
    ...createMockEmitter(),
    replace: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  setAudioModeAsync.mockClear();
});

async function emitStatus(status) {
  await flushPromises();
  player.emit("playbackStatusUpdate", { ...IDLE_STATUS, ...status });
}

async function startPlayback(isLooping = false) {
  const playback = audioPlayer.play(URI, { isLooping });
  await emitStatus({ isLoaded: true });
  await emitStatus({ isLoaded: true, playing: true });
  return playback;
}

describe("play", () => {
  test.each([true, false])("plays the URI with loop %s", async (isLooping) => {
    await startPlayback(isLooping);

    expect(player.replace).toHaveBeenCalledWith({ uri: URI });
    expect(player.loop).toBe(isLooping);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test("continues in the background and in silent mode", async () => {
    await startPlayback();

    expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
      shouldPlayInBackground: true,
      playsInSilentMode: true,
    });
  });

  test("leaves the audio mode alone during a call", async () => {
    nativeModule.isCallActive.mockResolvedValue(true);

    await startPlayback();

    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  test("takes no audio focus for a URI that cannot be read", async () => {
    const playback = audioPlayer.play(URI, { isLooping: false });

    await emitStatus({ error: "Source error" });
    await Promise.allSettled([playback]);

    expect(player.play).not.toHaveBeenCalled();
  });

  test("stays pending while the audio is buffering", async () => {
    const onStart = jest.fn();
    audioPlayer.play(URI, { isLooping: false }).then(onStart);

    await emitStatus({ isBuffering: true, playing: true });
    await flushPromises();

    expect(onStart).not.toHaveBeenCalled();
  });

  test("rejects and releases the player when the URI cannot be read", async () => {
    const playback = audioPlayer.play(URI, { isLooping: false });

    await emitStatus({ error: "Source error" });

    await expect(playback).rejects.toThrow("Source error");
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["ends", { isLoaded: true, didJustFinish: true }],
    ["fails", { error: "Decoder error" }],
    ["is paused by a loss of audio focus", { isLoaded: true, playing: false }],
  ])("completes when the audio %s", async (_description, status) => {
    const playback = await startPlayback();

    await emitStatus(status);
    await playback.completion;

    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test("continues through buffering", async () => {
    await startPlayback();

    await emitStatus({ isBuffering: true });

    expect(player.release).not.toHaveBeenCalled();
  });

  test("stopping twice completes and releases the player once", async () => {
    const playback = await startPlayback();

    playback.stop();
    playback.stop();
    await playback.completion;

    expect(player.release).toHaveBeenCalledTimes(1);
  });
});

describe("canOpen", () => {
  test.each([
    [{ isLoaded: true }, true],
    [{ error: "Source error" }, false],
  ])("the status %j gives %s", async (status, expected) => {
    const canOpen = audioPlayer.canOpen(URI);

    await emitStatus({ isBuffering: true });
    await emitStatus(status);

    expect(await canOpen).toBe(expected);
  });

  test("releases the player without playing", async () => {
    const canOpen = audioPlayer.canOpen(URI);
    await emitStatus({ isLoaded: true });
    await canOpen;

    expect(player.play).not.toHaveBeenCalled();
    expect(player.release).toHaveBeenCalledTimes(1);
  });
});
