import { rowWithDefaults, type EntityName, type Row, type RowEdit } from '@family-calendar/shared/model';
import { RowIndex, type HouseholdRows } from '@family-calendar/shared/rows';
import { isSameValue, missingField, type FieldValues } from '@family-calendar/shared/sync';
import { rowKey, type HeldRow } from './copy/heldRow';
import type { HeldRows } from './copy/heldRows';
import { bySaveOrder, type QueuedChange } from './queue/queueFormat';

interface WaitingEdit {
  change: QueuedChange;
  edit: RowEdit;
}

function isSameRow(a: FieldValues, b: FieldValues): boolean {
  return Object.keys(a).every((field) => isSameValue(a[field], b[field]));
}

/** What the screen shows: the confirmed rows with the queue replayed on top, so a refusal needs no undo. */
export class ShownRows {
  private readonly index = new RowIndex();
  private readonly waiting = new Map<string, WaitingEdit[]>();

  constructor(private readonly confirmed: HeldRows) {}

  get rows(): HouseholdRows {
    return this.index.rows;
  }

  /** Deleted rows too. */
  readonly stored = (entity: EntityName, id: string): Row<EntityName> | undefined => {
    const key = rowKey(entity, id);
    const confirmed = this.confirmed.get(key)?.decoded?.row ?? undefined;
    const edits = this.waiting.get(key);
    if (!edits) return confirmed;
    const fields = edits.reduce((row, { edit }) => ({ ...row, ...edit.fields }), confirmed ?? {});
    // An edit to a row that is gone makes no row.
    return confirmed || !missingField(entity, fields) ? rowWithDefaults(entity, id, fields) : undefined;
  };

  confirm({ decoded }: HeldRow): void {
    if (decoded) this.refresh(decoded);
  }

  replay(change: QueuedChange): void {
    for (const edit of change.edits) {
      const key = rowKey(edit.entity, edit.id);
      const edits = [...(this.waiting.get(key) ?? []), { change, edit }];
      this.waiting.set(
        key,
        edits.sort((a, b) => bySaveOrder(a.change, b.change)),
      );
      this.refresh(edit);
    }
  }

  withdraw(change: QueuedChange): void {
    for (const edit of change.edits) {
      const key = rowKey(edit.entity, edit.id);
      const others = this.waiting.get(key)?.filter((waiting) => waiting.change !== change) ?? [];
      if (others.length > 0) this.waiting.set(key, others);
      else this.waiting.delete(key);
      this.refresh(edit);
    }
  }

  private refresh({ entity, id }: { entity: EntityName; id: string }): void {
    const row = this.stored(entity, id);
    const shown = this.index.get(entity, id);
    if (!row) this.index.remove(entity, id);
    // The server's echo of an edit must not make every screen derive its day again.
    else if (!shown || !isSameRow(row, shown)) this.index.put(entity, row);
  }
}
