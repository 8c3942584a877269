import EventEmitter from 'eventemitter3';

import type { SqlClient } from '../database';
import type { ChangeScope, Unsubscribe } from './types';

interface OpenTransaction {
  scopes: Set<ChangeScope>;
  beforeCommit: Map<string, () => void>;
  afterCommit: (() => void)[];
}

/** Database transactions whose notifications are sent once, and only after a commit. */
export class Transactions {
  private readonly emitter = new EventEmitter<ChangeScope>();
  private current: OpenTransaction | null = null;

  constructor(private readonly sql: SqlClient) {}

  subscribe = (scope: ChangeScope, listener: () => void): Unsubscribe => {
    this.emitter.on(scope, listener);
    return () => this.emitter.off(scope, listener);
  };

  /** `operation` must be synchronous. A nested call joins the open transaction. */
  run<Result>(operation: () => Result): Result {
    if (this.current) return operation();
    const transaction: OpenTransaction = {
      scopes: new Set(),
      beforeCommit: new Map(),
      afterCommit: [],
    };
    this.current = transaction;
    let result: Result;
    try {
      result = this.sql.transaction(() => {
        const value = operation();
        transaction.beforeCommit.forEach((callback) => callback());
        return value;
      });
    } finally {
      this.current = null;
    }
    transaction.scopes.forEach((scope) => this.notify(scope));
    transaction.afterCommit.forEach((callback) => callback());
    return result;
  }

  notify(...scopes: ChangeScope[]): void {
    for (const scope of scopes) {
      if (this.current) this.current.scopes.add(scope);
      else this.emitter.emit(scope);
    }
  }

  /** Runs one callback for each `key` at the end of the transaction, or at once outside one. */
  runBeforeCommit(key: string, callback: () => void): void {
    if (this.current) this.current.beforeCommit.set(key, callback);
    else callback();
  }

  runAfterCommit(callback: () => void): void {
    if (this.current) this.current.afterCommit.push(callback);
    else callback();
  }
}
