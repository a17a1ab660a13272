// The mocks follow expo-audio's AudioModule.kt and the event order of expo-speech-recognition's native modules.
import { reloadAppAsync } from "expo";
import { Platform } from "react-native";
import { describe, expect, test, vi } from "vitest";
import { createNativeSpeechOutput } from "@/lib/platform/native/speech-output";
import { nativeSpeechRecognizer } from "@/lib/platform/native/speech-recognizer";
import { SpeechQueue } from "@/lib/workout/speech-queue";

const phone = await vi.hoisted(async () => {
  const events = new (await import("node:events")).EventEmitter();
  return {
    events,
    addListener(name: string, listener: (event: unknown) => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    audioMode: {} as Record<string, unknown>,
    isAudioEnabled: false,
    isMusicDucked: false,
    utterances: [] as object[],
    isMicrophoneGranted: true,
    installedLocales: ["en-US"],
    recognitionEvents: [] as [string, object][],
    recognitionOptions: null as object | null,
  };
});

vi.mock("expo", () => ({ reloadAppAsync: vi.fn(async () => {}) }));
vi.mock("react-native", () => ({ Platform: { OS: "android" } }));
vi.mock("expo-audio", () => ({
  setAudioModeAsync: async (mode) => (phone.audioMode = mode),
  async setIsAudioActiveAsync(isActive: boolean) {
    phone.isAudioEnabled = isActive;
    phone.isMusicDucked &&= isActive;
  },
  createAudioPlayer: () => ({
    addListener: phone.addListener,
    seekTo: async () => {},
    pause() {},
    play() {
      if (!phone.isAudioEnabled) return;
      phone.isMusicDucked = phone.audioMode.interruptionMode === "duckOthers";
      setImmediate(() =>
        phone.events.emit("playbackStatusUpdate", { currentTime: 0.5 }),
      );
    },
  }),
}));
vi.mock("expo-speech", () => ({
  stop: async () => {},
  speak(text: string, { onDone }) {
    phone.utterances.push({ text, isMusicDucked: phone.isMusicDucked });
    setImmediate(onDone);
  },
}));
vi.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    addListener: phone.addListener,
    requestPermissionsAsync: async () => ({
      granted: phone.isMicrophoneGranted,
    }),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({
      installedLocales: phone.installedLocales,
    }),
    abort() {},
    start(options: object) {
      phone.recognitionOptions = options;
      for (const [name, event] of phone.recognitionEvents)
        phone.events.emit(name, event);
      phone.events.emit("end");
    },
  },
}));

describe("speech output", () => {
  test.each([true, false])(
    "with ducking set to %s, restores the music after each prompt",
    async (shouldDuckMusic) => {
      const queue = new SpeechQueue(
        createNativeSpeechOutput(),
        { getTimeMs: () => 0 },
        () => shouldDuckMusic,
      );
      for (const text of ["Turn left", "Turn right"]) {
        // Speech recognition overwrites the mode between prompts.
        phone.audioMode = {};
        queue.enqueueUtterances([{ text, priority: 0, expiresAtMs: 1 }]);
        await queue.waitUntilIdle();
        expect(phone.utterances.at(-1)).toEqual({
          text,
          isMusicDucked: shouldDuckMusic,
        });
        expect(phone.audioMode).toMatchObject({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
        });
        expect(phone).toMatchObject({
          isMusicDucked: false,
          isAudioEnabled: false,
        });
      }
    },
  );

  test("leaves the music restored when a release follows an unfinished activation", async () => {
    const output = createNativeSpeechOutput();
    await Promise.all([output.acquireAudio(true), output.releaseAudio()]);
    expect(phone.isMusicDucked).toBe(false);
  });

  test.each([
    ["android", 1],
    ["ios", 0],
  ] as const)(
    "on %s, a second mount of the root component causes %d reloads",
    async (os, expectedCount) => {
      Platform.OS = os;
      vi.mocked(reloadAppAsync).mockClear();
      vi.resetModules();
      const { restartSpeechEngineOnRemount } =
        await import("@/lib/platform/native/speech-engine-restart");
      const unmountRoot = restartSpeechEngineOnRemount();
      unmountRoot();
      expect(reloadAppAsync).not.toHaveBeenCalled();
      restartSpeechEngineOnRemount();
      expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe("speech recognition", () => {
  const recognizeUtterance = () =>
    nativeSpeechRecognizer.recognizeUtterance(["pause"]);

  test("returns the alternatives, and removes its listeners", async () => {
    phone.recognitionEvents = [
      [
        "result",
        {
          isFinal: true,
          results: [{ transcript: "paws" }, { transcript: "pause" }],
        },
      ],
    ];
    expect(await recognizeUtterance()).toEqual({
      transcripts: ["paws", "pause"],
    });
    expect(phone.events.eventNames()).toEqual([]);
  });

  test.each([
    ["en-US", true],
    ["de-DE", false],
  ])(
    "with the %s model installed, sets on-device recognition to %s",
    async (locale, expected) => {
      phone.installedLocales = [locale];
      await recognizeUtterance();
      expect(phone.recognitionOptions).toMatchObject({
        requiresOnDeviceRecognition: expected,
        contextualStrings: ["pause"],
      });
    },
  );

  test.each([
    ["no-speech", { transcripts: [] }],
    ["aborted", { failure: "cancelled" }],
    ["network", { failure: "offline" }],
    ["busy", { failure: "unavailable" }],
  ])("maps the error %s", async (error, expectedResult) => {
    phone.recognitionEvents = [["error", { error }]];
    expect(await recognizeUtterance()).toEqual(expectedResult);
  });

  test("does not open the microphone when it is cancelled during the permission request", async () => {
    phone.recognitionOptions = null;
    const result = recognizeUtterance();
    nativeSpeechRecognizer.cancelRecognition();
    expect(await result).toEqual({ failure: "cancelled" });
    expect(phone.recognitionOptions).toBeNull();
  });

  test("does not open the microphone without permission", async () => {
    phone.isMicrophoneGranted = false;
    phone.recognitionOptions = null;
    expect(await recognizeUtterance()).toEqual({ failure: "denied" });
    expect(phone.recognitionOptions).toBeNull();
  });
});
