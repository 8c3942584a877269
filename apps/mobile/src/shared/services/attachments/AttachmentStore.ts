import { eq } from 'drizzle-orm';
import EventEmitter from 'eventemitter3';

import type { SqlClient } from '../database';
import { attachments } from '../database/schema';
import { PART_BYTES } from './layout';
import type { AttachmentState } from './types';

export type AttachmentRow = typeof attachments.$inferSelect;

/** The attachment rows, and the state that screens derive from them. */
export class AttachmentStore {
  private readonly changes = new EventEmitter<string>();
  private readonly cachedStates = new Map<string, AttachmentState>();
  private readonly downloadErrors = new Map<string, unknown>();

  constructor(private readonly sql: SqlClient) {}

  findRow(id: string): AttachmentRow | undefined {
    return this.sql.select().from(attachments).where(eq(attachments.id, id)).get();
  }

  listDownloadingRows(): AttachmentRow[] {
    return this.sql.select().from(attachments).where(eq(attachments.status, 'downloading')).all();
  }

  insertRow(row: typeof attachments.$inferInsert): void {
    this.sql.insert(attachments).values(row).onConflictDoNothing().run();
    this.notifyChange(row.id);
  }

  updateRow(id: string, changes: Partial<AttachmentRow>): void {
    this.sql.update(attachments).set(changes).where(eq(attachments.id, id)).run();
    this.downloadErrors.delete(id);
    this.notifyChange(id);
  }

  deleteRow(id: string): void {
    this.sql.delete(attachments).where(eq(attachments.id, id)).run();
    this.notifyChange(id);
  }

  setDownloadError(id: string, error: unknown): void {
    this.downloadErrors.set(id, error);
    this.notifyChange(id);
  }

  getState = (id: string): AttachmentState => {
    const state = this.cachedStates.get(id) ?? this.readState(id);
    this.cachedStates.set(id, state);
    return state;
  };

  subscribe = (id: string, listener: () => void): (() => void) => {
    this.changes.on(id, listener);
    return () => this.changes.off(id, listener);
  };

  private readState(id: string): AttachmentState {
    const row = this.findRow(id);
    if (!row) return { status: 'deleted', transferredBytes: 0, error: null };
    const transferredBytes = Math.min(row.sizeBytes, row.transferredPartCount * PART_BYTES);
    return { status: row.status, transferredBytes, error: this.downloadErrors.get(id) ?? null };
  }

  private notifyChange(id: string): void {
    this.cachedStates.delete(id);
    // Deferred until the caller's transaction has committed or rolled back.
    queueMicrotask(() => this.changes.emit(id));
  }
}
