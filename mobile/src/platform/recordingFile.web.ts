import type * as Phone from './recordingFile';

export const uploadOf: typeof Phone.uploadOf = async (uri) => (await fetch(uri)).blob();

export const discardRecording: typeof Phone.discardRecording = (uri) => URL.revokeObjectURL(uri);
