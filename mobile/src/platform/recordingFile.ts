import { File } from 'expo-file-system';

/** What a form takes to upload the recording. React Native reads the file itself, given its address. */
export async function uploadOf(uri: string): Promise<Blob> {
  return { uri, name: 'recording.m4a', type: 'audio/mp4' } as unknown as Blob;
}

export function discardRecording(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
