// Stands in for the file system and the phone's locale module, which a bare VM does not have.

/** The cases put a calendar's text where its path would be. */
export function readFile(text: string): Promise<string> {
  return Promise.resolve(text);
}

export function getCalendars(): never[] {
  return [];
}

export function getLocales(): never[] {
  return [];
}
