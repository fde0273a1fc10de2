declare module 'audio-type' {
  /** The format that a file's first bytes show, such as `m4a`. */
  export default function audioType(file: Uint8Array): string | undefined;
}
