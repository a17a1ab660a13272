import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from "expo-audio";
import { stop } from "expo-speech";
import silentClip from "@/assets/audio/silence.wav";
import { createTaskQueue } from "@/lib/storage/task-queue";
import { speakText } from "../common-speech";
import type { SpeechOutput } from "../speech";

/** Bluetooth earphones drop this much audio while they leave standby. */
const LEAD_IN_SEC = 0.5;
const STATUS_INTERVAL_MS = 100;

/** Waits on playback events, because Android suspends timers in the background. */
function waitForLeadIn(player: AudioPlayer): Promise<void> {
  return new Promise((resolve) => {
    const subscription = player.addListener(
      "playbackStatusUpdate",
      ({ currentTime }) => {
        if (currentTime < LEAD_IN_SEC) return;
        subscription.remove();
        resolve();
      },
    );
  });
}

/** expo-speech requests no audio focus on Android, so a silent clip holds the focus while it speaks. */
export function createNativeSpeechOutput(): SpeechOutput {
  // A release that overtook a slow activation would leave the music ducked.
  const enqueueTask = createTaskQueue();
  let player: AudioPlayer | null = null;

  async function playSilence(shouldDuckMusic: boolean): Promise<AudioPlayer> {
    // Speech recognition changes the audio mode, so it is set on every activation.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: shouldDuckMusic ? "duckOthers" : "mixWithOthers",
    });
    await setIsAudioActiveAsync(true);
    player ??= createAudioPlayer(silentClip, {
      updateInterval: STATUS_INTERVAL_MS,
      // Otherwise iOS deactivates the session shortly after `pause`, which can cut off the next prompt.
      keepAudioSessionActive: true,
    });
    player.loop = true;
    await player.seekTo(0);
    player.play();
    return player;
  }

  return {
    canDuckMusic: true,
    acquireAudio: (shouldDuckMusic) =>
      enqueueTask(() => playSilence(shouldDuckMusic)).then(waitForLeadIn),
    releaseAudio: () =>
      enqueueTask(() => {
        player?.pause();
        return setIsAudioActiveAsync(false);
      }),
    speakText,
    stopSpeaking: stop,
  };
}
