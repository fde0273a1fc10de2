export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs async work one piece at a time, in the order given. A failure stops only its own piece. */
export function takeTurns(): InTurn {
  let previous: Promise<unknown> = Promise.resolve();
  return (work) => (previous = previous.then(work, work));
}
