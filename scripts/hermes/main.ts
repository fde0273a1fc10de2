import '../../mobile/src/platform/timeZoneData';
import { isSameValue } from '@family-calendar/shared/sync';
import { answerLine } from '../scenario/answers';
import { CASES } from './cases';

/** The VM's own. It has no console. */
declare function print(line: string): void;

async function countFailures(): Promise<number> {
  let failures = 0;
  for (const { name, scenario, answer } of CASES) {
    const given = await answerLine(JSON.stringify(scenario));
    const isRight =
      answer instanceof RegExp ? answer.test(JSON.stringify(given)) : isSameValue(given, answer);
    if (isRight) print(`ok    ${name}`);
    else {
      failures += 1;
      print(`FAIL  ${name}\n  wanted ${JSON.stringify(answer)}\n  got    ${JSON.stringify(given)}`);
    }
  }
  return failures;
}

void countFailures().then((failures) => print(`${CASES.length - failures} of ${CASES.length} cases passed`));
