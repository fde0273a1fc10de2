import type { Row } from '@family-calendar/shared/model';
import { useState } from 'react';
import { showToast } from '../../components';
import { currentHousehold } from '../../hooks/useHousehold';
import { chooseAndReadFile, importFile, type ReadFile } from '../../lib/calendarImport/files';
import { linkHere } from '../../lib/calendarImport/links';
import { appStore } from '../../store/appStore';

interface CalendarFileChoice {
  file: ReadFile | null;
  problem: string | null;
  busy: boolean;
  /** Opens the file chooser, and hands on a file that is a calendar. */
  choose: (onRead: (file: ReadFile) => Promise<void>) => void;
}

export function useCalendarFile(): CalendarFileChoice {
  const [state, setState] = useState<Omit<CalendarFileChoice, 'choose'>>({
    file: null,
    problem: null,
    busy: false,
  });

  async function chooseFor(onRead: (file: ReadFile) => Promise<void>): Promise<void> {
    try {
      const file = await chooseAndReadFile(currentHousehold(), () =>
        setState({ file: null, problem: null, busy: true }),
      );
      if (!file) return;
      await onRead(file);
      setState({ file, problem: null, busy: false });
    } catch (error) {
      setState({ file: null, problem: error instanceof Error ? error.message : String(error), busy: false });
    }
  }

  return { ...state, choose: (onRead) => void chooseFor(onRead) };
}

/** The browser in which the file is chosen takes the calendar over. */
export async function updateFromFile({ id, title }: Row<'calendar'>, file: ReadFile): Promise<void> {
  await appStore.save([{ entity: 'calendar', id, fields: linkHere(currentHousehold(), 'file', file.name) }]);
  showToast((await importFile(id, file)) ? `${title} is updated` : `Nothing has changed in ${title}`);
}
