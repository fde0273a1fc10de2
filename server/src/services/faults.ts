interface FaultDescription {
  kind: string;
  code?: string;
  at: string[];
}

/** What may be logged of an error. Its message is left out, since drivers and parsers quote users' data there. */
export function describeFault(error: unknown): FaultDescription {
  if (!(error instanceof Error)) return { kind: typeof error, at: [] };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    kind: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    at: frames.filter((line) => line.startsWith('    at ')).map((line) => line.slice('    at '.length)),
  };
}
