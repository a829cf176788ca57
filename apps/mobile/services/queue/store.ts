import { editKinds } from '@ttpm/domain/edits';
import { readStoredJson } from '../device/storedJson';
import type { Command } from './command';
import { fieldsOf } from './fields';
import { fromFormatOne, type FormatOneCommand } from './formatOne';
import { createKeyedStore, type QueueStorage } from './keyedStore';

export type { QueueStorage };

export const queuePrefix = 'queue/';

function readCommand(text: string) {
  const stored = readStoredJson<Command | FormatOneCommand>(text);
  const command = stored?.format === 1 ? fromFormatOne(stored) : stored;
  if (command?.format !== 2 || !(command.kind in editKinds)) return {};
  // Format 1 is otherwise left as it is, for a tab that still runs the release that wrote it.
  const needsRewriting = stored?.format === 1 && Boolean(fieldsOf(command).secret);
  return { entry: command, needsRewriting };
}

/** One user's commands. */
export const createCommandStore = (storage: QueueStorage, userId: string) =>
  createKeyedStore<Command>(storage, `${queuePrefix}${userId}/`, readCommand);
