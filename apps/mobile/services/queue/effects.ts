import type { Unsent } from '@ttpm/domain/editKind';
import type { EditName } from '@ttpm/domain/edits';
import { Refusal } from '@ttpm/domain/refusal';
import { isOnScreen, type Command } from './command';

/** Any area's `Effects` on this kind of value. */
export type EffectsOn<Value> = { [Name in EditName]?: (value: Value, edit: never) => Value };

/** A value as it will be once the server has these edits. */
export function withUnsent<Value>(
  value: Value,
  commands: Command[],
  effects: EffectsOn<Value>,
  timeZone: string,
): Value {
  return commands.filter(isOnScreen).reduce((before, command) => {
    const { kind, input, shown = {}, recordId, workspaceId, createdAt, aheadMs = 0 } = command;
    const at = new Date(createdAt + aheadMs).toISOString();
    const edit: Record<keyof Unsent, unknown> = {
      input,
      shown,
      recordId,
      workspaceId,
      at,
      timeZone,
    };
    try {
      // `Edit` matched the input to its kind when the command was made.
      return effects[kind] ? effects[kind](before, edit as never) : before;
    } catch (error) {
      // The record has moved on, and the server will say so when the edit reaches it.
      if (error instanceof Refusal) return before;
      throw error;
    }
  }, value);
}
