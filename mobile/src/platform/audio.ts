import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect, useMemo } from 'react';
import { discardRecording, uploadOf } from './recordingFile';

// The low-quality preset would give AMR on Android, which the server does not read.
const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  web: { mimeType: 'audio/webm', bitsPerSecond: 64_000 },
};

interface Microphone {
  /** False when the microphone is denied, or the screen closed while the system was asking. */
  start(): Promise<boolean>;
  /** Stops, lends the recording to `send`, and then deletes it. */
  finish<Result>(send: (recording: Blob) => Promise<Result>): Promise<Result>;
}

function microphoneOn(recorder: AudioRecorder): Microphone & { open(): () => void } {
  let isOpen = false;
  let running: { uri: string | null } | null = null;

  async function stop(): Promise<string | null> {
    const started = running;
    running = null;
    try {
      await recorder.stop();
      return recorder.uri;
    } catch {
      // Android refuses to stop a recording with no sound yet, and a released recorder has stopped already.
      if (started?.uri) discardRecording(started.uri);
      return null;
    } finally {
      // While recording is allowed, iOS plays other apps' sound through the earpiece.
      await setAudioModeAsync({ allowsRecording: false });
    }
  }

  async function abandon(): Promise<void> {
    const uri = await stop();
    if (uri) discardRecording(uri);
  }

  return {
    open() {
      isOpen = true;
      return () => {
        isOpen = false;
        if (running) void abandon();
      };
    },
    async start() {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted || !isOpen) return false;
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      running = { uri: recorder.uri };
      if (!isOpen) await abandon();
      return isOpen;
    },
    async finish(send) {
      const uri = await stop();
      if (!uri) throw new Error('Nothing was recorded. Hold the button while you speak.');
      try {
        return await send(await uploadOf(uri));
      } finally {
        discardRecording(uri);
      }
    },
  };
}

/** The microphone, for as long as the calling screen is mounted. */
export function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(SPEECH);
  const microphone = useMemo(() => microphoneOn(recorder), [recorder]);
  useEffect(() => microphone.open(), [microphone]);
  return microphone;
}
