import type { ParsedInputOf } from '@ttpm/domain/contract';
import { can } from '@ttpm/domain/permissions';
import { Refusal } from '@ttpm/domain/refusal';
import { maxPhotosPerTask } from '@ttpm/domain/tasks/photos';
import type { Task } from '@ttpm/domain/tasks/schemas';
import { tapOf } from '@ttpm/domain/tasks/taps';
import { claimId } from '../database/ids';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext, WriteContext } from '../http/context';
import { forbidden, notFound } from '../http/errors';
import { pictureTypeOf, toDataUri } from '../http/pictures';
import type { Settings } from '../settings';
import { recordActivity } from './activity';
import { notifyReaders, withdraw } from './notices';
import { readTask } from './queries';
import { reviseTask } from './store';

function decodePicture(base64: string): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  pictureTypeOf(bytes);
  return bytes;
}

async function checkRoom({ db }: WriteContext, task: Task, size: number, megabytes: number) {
  if (task.photos.length >= maxPhotosPerTask) {
    const message = `A task holds at most ${maxPhotosPerTask} photos.`;
    throw new Refusal('too_many_photos', message, { most: maxPhotosPerTask });
  }
  const { used } = await db
    .selectFrom('taskPhotos')
    .select(({ fn }) => fn.sum<number | null>('size').as('used'))
    .where('workspaceId', '=', task.workspaceId)
    .executeTakeFirstOrThrow();
  if (Number(used) + size > megabytes * 1_000_000) {
    const message = `An organization keeps at most ${megabytes} MB of photos.`;
    throw new Refusal('photo_storage_full', message, { megabytes });
  }
}

export async function addPhoto(
  context: WriteContext,
  input: ParsedInputOf<'POST /tasks/:taskId/photos'>,
  { photoStorageMb }: Settings,
): Promise<Task> {
  const { db, actor, now } = context;
  const task = await readTask(context, { id: input.taskId });
  const bytes = decodePicture(input.upload.base64);
  const thumbnail = input.upload.thumbnail ? decodePicture(input.upload.thumbnail) : null;
  const size = bytes.length + (thumbnail?.length ?? 0);
  await checkRoom(context, task, size, photoStorageMb);

  // A photo and its entry in the feed share one id.
  const id = await claimId(db, 'taskActivity', input.id);
  await db
    .insertInto('taskPhotos')
    .values({ id, taskId: task.id, workspaceId: task.workspaceId, size, thumbnail, bytes })
    .execute();
  const tap = tapOf(now, input.waitedMs, task.createdAt);
  await recordActivity(context, [{ id, task, kind: 'photo' }], tap);
  // Photos come in batches, and one notice stands for them all.
  await withdraw(context, task, ['task_photo_added']);
  await notifyReaders(context, task, 'task_photo_added', [task.assigneeId, task.creatorId], tap);
  const photos = [...task.photos, { id, authorId: ownEmployeeId(actor) }];
  return reviseTask(context, task, { photos });
}

export async function readPhoto(
  context: ReadContext,
  { taskId, id, size }: ParsedInputOf<'GET /tasks/:taskId/photos/:id'>,
) {
  await readTask(context, { id: taskId });
  const { picture } = await context.db
    .selectFrom('taskPhotos')
    .select(({ fn, ref }) =>
      (size === 'full' ? ref('bytes') : fn.coalesce('thumbnail', 'bytes')).as('picture'),
    )
    .where('id', '=', id)
    .where('taskId', '=', taskId)
    .executeTakeFirstOrThrow(notFound);
  return { id, uri: toDataUri(picture) };
}

export async function deletePhoto(
  context: WriteContext,
  { taskId, id }: { taskId: string; id: string },
): Promise<Task> {
  const { db, actor } = context;
  const task = await readTask(context, { id: taskId });
  const photo = task.photos.find((each) => each.id === id);
  if (!photo) throw notFound();
  if (photo.authorId !== actor.employeeId && !can(actor.role, 'manageTasks')) throw forbidden();

  const photos = task.photos.filter((each) => each !== photo);
  if (
    task.needsPhoto &&
    task.completedAt &&
    photos.length === 0 &&
    !can(actor.role, 'manageTasks')
  ) {
    throw new Refusal('photo_is_proof', 'Add another photo, or reopen the task, first.');
  }
  await db.deleteFrom('taskPhotos').where('id', '=', id).execute();
  await db.deleteFrom('taskActivity').where('id', '=', id).execute();
  if (photos.length === 0) await withdraw(context, task, ['task_photo_added']);
  return reviseTask(context, task, { photos });
}
