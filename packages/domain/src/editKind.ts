import type { ReadRoute, RecordOf, ValuesOf, WriteRoute } from './contract';
import type { Area } from './events';

/** How an unsent edit's field is put into words, and mended if the server refuses it. */
export type FieldType =
  | 'text'
  | 'longText'
  | 'number'
  | 'flag'
  | 'choice'
  | 'date'
  | 'time'
  | 'timeSpan'
  | 'instant'
  | 'weekdays'
  | 'reminder'
  | 'money'
  | 'rate'
  | 'lines'
  | 'steps'
  | 'breaks'
  | 'person'
  | 'people'
  | 'project'
  | 'category'
  | 'invoice'
  | 'shift';

/** A field's name, or `outer.inner` for a part of an object. */
type FieldName<Shape> = {
  [Name in keyof Shape & string]-?: Name | `${Name}.${keyof NonNullable<Shape[Name]> & string}`;
}[keyof Shape & string];

/** The fields that people fill in, which are all that a conflict compares and the queue shows. */
export interface EditedFields<Shape, Name extends string = FieldName<Shape>> {
  types: { [Each in Name]?: FieldType };
  /** Shown and mended like the others, but no part of the record, such as a correction's reason. */
  alongside?: Record<string, FieldType>;
  /** Sets of fields that are one value: an edit or a choice takes all of a set, or none. */
  together?: Name[][];
  /** Stored with an edit only if it changes them, since the queue outlives a sign-out. */
  secret?: Name[];
  /** Fields whose every change is an event with its own time, and so is never merged into a create. */
  events?: Name[];
  /** A record's fields in the form that an input gives them, where the two differ. */
  asInput?(record: Shape): object;
  /** The changes that must come before `mine` can follow `theirs`; nothing, if it never can. */
  stepsBefore?(mine: Partial<Shape>, theirs: Shape): Partial<Shape>[] | undefined;
}

export type AnyFields = EditedFields<object, string>;

export const editedFields = <Shape extends object>(fields: EditedFields<Shape>) =>
  fields as AnyFields;

export interface EditKind<
  Route extends WriteRoute = WriteRoute,
  Records extends ReadRoute = ReadRoute,
> {
  route: Route;
  /**
   * What it does to its record, which decides what it waits for. A `report`, such as a payment or
   * a tap, adds a fact and never conflicts. An `action` needs every earlier edit of its record.
   */
  does: 'create' | 'change' | 'action' | 'report' | 'delete';
  /** The areas to fetch again once it is confirmed. */
  areas: Area[];
  /** The route that reads the kind of record that its reply is. */
  records?: Records;
  fields?: AnyFields;
  /** Sends `waitedMs`, so that the server dates it by the tap. */
  dated?: true;
  /** The input that names a record which this edit makes on the way, such as a repeat's next task. */
  alsoCreates?: string;
  /** Its `upload` input waits in the device's file store, and it is sent in a lane of its own. */
  upload?: true;
}

export const editKind = <Route extends WriteRoute, Records extends ReadRoute = never>(
  kind: EditKind<Route, Records>,
) => kind;

export type EditInput<Kind extends EditKind> = Omit<
  ValuesOf<Kind['route']>,
  'version' | 'waitedMs' | 'upload'
>;

/** What the server will add to the record and only the screen knows now, such as a name. */
export type Shown<Kind extends EditKind> = [NonNullable<Kind['records']>] extends [never]
  ? object
  : Partial<RecordOf<NonNullable<Kind['records']>>>;

/** An edit that waits on a device, as its effect sees it. */
export interface Unsent<Kind extends EditKind = EditKind> {
  input: EditInput<Kind>;
  shown: Shown<Kind>;
  recordId: string;
  workspaceId: string;
  /** When it was made, by the server's clock. */
  at: string;
  timeZone: string;
}

/** What each of some kinds of edit does to a value on screen until the server has it. */
export type Effects<Kinds extends Record<string, EditKind>, Value> = {
  [Name in keyof Kinds]: (value: Value, edit: Unsent<Kinds[Name]>) => Value;
};

/** Records by id. An effect may alter the map, which is made afresh for it. */
export type ById<Item> = Map<string, Item>;

type OnRecord = Pick<Unsent, 'recordId'>;

/** A draft is made once for its input, so that a long queue does not redraw every row at each step. */
export function adds<Item, Edit extends OnRecord & { input: object }>(
  draft: (edit: Edit) => NoInfer<Item>,
) {
  const drafts = new WeakMap<object, Item>();
  return (records: ById<Item>, edit: Edit) => {
    if (records.has(edit.recordId)) return records;
    const made = drafts.get(edit.input) ?? draft(edit);
    drafts.set(edit.input, made);
    return records.set(edit.recordId, made);
  };
}

export const changes =
  <Item, Edit extends OnRecord>(change: (record: Item, edit: Edit) => NoInfer<Item>) =>
  (records: ById<Item>, edit: Edit) => {
    const record = records.get(edit.recordId);
    return record ? records.set(edit.recordId, change(record, edit)) : records;
  };

/** The usual change: the input's fields replace the record's. */
export function copiesInput<Item>(
  records: ById<Item>,
  { recordId, input }: OnRecord & { input: NoInfer<Partial<Item>> },
) {
  const record = records.get(recordId);
  return record ? records.set(recordId, { ...record, ...input }) : records;
}

export function removes<Item>(records: ById<Item>, { recordId }: OnRecord) {
  records.delete(recordId);
  return records;
}
