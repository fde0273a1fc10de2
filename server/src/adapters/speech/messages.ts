export type SpeechRefusal = 'notAudio' | 'tooLong' | 'silent';

/** What the worker answers for one recording. */
export type Heard = { text: string } | { refusal: SpeechRefusal };

export interface WorkerSetup {
  weightsFolder: string;
}
