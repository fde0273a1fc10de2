import { renderHook } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { useMicrophone } from '../audio';

const URI = 'file:///cache/recording-1.m4a';
const mockFiles = new Set<string>();
const mockRecorder = {
  uri: null as string | null,
  prepareToRecordAsync: jest.fn(async () => void mockFiles.add((mockRecorder.uri = URI))),
  record: jest.fn(),
  stop: jest.fn(async () => undefined),
};

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  useAudioRecorder: () => mockRecorder,
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ exists: mockFiles.has(uri), delete: () => mockFiles.delete(uri) })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
});

async function recording() {
  const hook = await renderHook(useMicrophone);
  expect(await hook.result.current.start()).toBe(true);
  return hook;
}

test('a recording is lent as a file part, then deleted, and the audio session is given back', async () => {
  const { result } = await recording();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: true, playsInSilentMode: true });
  expect(mockRecorder.record).toHaveBeenCalledTimes(1);
  const sent = await result.current.finish(async (part) => ({ part, wasThere: mockFiles.has(URI) }));
  expect(sent).toEqual({ part: { uri: URI, name: 'recording.m4a', type: 'audio/mp4' }, wasThere: true });
  expect(mockFiles.size).toBe(0);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});

test('a recording whose upload fails is deleted too', async () => {
  const { result } = await recording();
  await expect(result.current.finish(() => Promise.reject(new Error('offline')))).rejects.toThrow('offline');
  expect(mockFiles.size).toBe(0);
});

test('a denied microphone is never opened', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  const { result } = await renderHook(useMicrophone);
  expect(await result.current.start()).toBe(false);
  expect(mockRecorder.prepareToRecordAsync).not.toHaveBeenCalled();
});

test('a recorder that refuses to stop, as on Android with no sound yet, gives a message and leaves no file', async () => {
  const { result } = await recording();
  mockRecorder.stop.mockRejectedValueOnce(new Error('stop failed.'));
  await expect(result.current.finish(jest.fn())).rejects.toThrow('Nothing was recorded');
  expect(mockFiles.size).toBe(0);
});

test('leaving the screen ends the recording and deletes it', async () => {
  const { unmount } = await recording();
  await unmount();
  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
  expect(mockFiles.size).toBe(0);
});

test('leaving while the system asks for permission records nothing', async () => {
  let answer = (_: unknown) => {};
  jest
    .mocked(requestRecordingPermissionsAsync)
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const { result, unmount } = await renderHook(useMicrophone);
  const started = result.current.start();
  await unmount();
  answer({ granted: true });
  expect(await started).toBe(false);
  expect(mockRecorder.record).not.toHaveBeenCalled();
});
