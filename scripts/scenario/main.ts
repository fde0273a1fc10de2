// Reads one scenario a line on standard input and prints one JSON answer a line. See docs/scenarios.md.
import { createInterface } from 'node:readline';
import { answerLine } from './answers';

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (line.trim() !== '') console.log(JSON.stringify(await answerLine(line.trim())));
}
