import type { ReactElement } from 'react';
import { Banner } from '../../components';
import type { ReadFile } from '../../lib/calendarImport/files';
import { formatCount } from '../../lib/format';

const MOST_NAMED = 5;

function notesOn({ occurrences, skipped, unknownZones }: ReadFile): { title: string; message: string }[] {
  const causes = skipped
    .slice(0, MOST_NAMED)
    .map(({ title, cause }) => `${title.slice(0, 60) || 'Untitled'}: ${cause}`);
  const hasLostLetters = occurrences.some(({ title, location }) => (title + location).includes('\ufffd'));
  return [
    skipped.length > 0 && {
      title: `${formatCount(skipped.length, 'event')} could not be read`,
      message: [
        ...causes,
        ...(skipped.length > MOST_NAMED ? [`And ${skipped.length - MOST_NAMED} more.`] : []),
      ].join('\n'),
    },
    unknownZones.length > 0 && {
      title: 'Please check the times',
      message: `The file does not explain the time zone “${unknownZones[0]?.slice(0, 60)}”, so its times are read as local.`,
    },
    hasLostLetters && {
      title: 'Some letters could not be read',
      message: 'To get them back, export the calendar again as UTF-8.',
    },
    occurrences.length === 0 && {
      title: 'No events to show',
      message: 'This file has none from last month to two years ahead.',
    },
  ].filter((note) => note !== false);
}

interface Props {
  file: ReadFile | null;
  /** Why the file that was chosen last cannot be used. */
  problem: string | null;
}

export function FileNotes({ file, problem }: Props): ReactElement {
  if (problem) return <Banner tone="danger" message={problem} />;
  return <>{file && notesOn(file).map((note) => <Banner key={note.title} tone="warning" {...note} />)}</>;
}
