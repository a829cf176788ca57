import { openTestDatabase } from '../database';
import { startServer } from '../server';

const env = {
  RATE_LIMIT: '1000000',
  APPLE_APP_IDS: 'ABCDE12345.com.example.app',
  ANDROID_PACKAGES: 'com.example.app',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
};

const undone = Symbol('undone');

/** Once frozen, each write runs in full and is then rolled back, so every call meets the same data. */
function freezable(database) {
  const listeners = [];
  let frozen = false;

  async function rehearse(work) {
    let result, events;
    const attempt = database.write(async (db, signals) => {
      result = await work(db, signals);
      events = signals.filter(({ type }) => type === 'event');
      throw undone;
    });
    await attempt.catch((error) => error === undone || Promise.reject(error));
    for (const listener of listeners) listener(events);
    return result;
  }

  return {
    ...database,
    freeze: () => void (frozen = true),
    write: (work) => (frozen ? rehearse(work) : database.write(work)),
    listen(listener) {
      listeners.push(listener);
      database.listen(listener);
    },
  };
}

/** The path to every value that a schema describes, with that value's own schema. */
function leavesOf(schema, path = []) {
  const shape = schema.anyOf?.[0] ?? schema;
  const inner = shape.items ? { 0: shape.items } : (shape.properties ?? {});
  const below = Object.entries(inner).flatMap(([key, part]) => leavesOf(part, [...path, key]));
  return path.length > 0 ? [{ path, shape }, ...below] : below;
}

function inputsOf({ parameters = [], requestBody }) {
  const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
  return [{ properties }, requestBody?.content['application/json'].schema ?? {}].flatMap((schema) =>
    leavesOf(schema),
  );
}

export const valueAt = (fields, path) => path.reduce((part, key) => part?.[key], fields);

export function withValue(fields, [key, ...rest], value) {
  const inner = rest.length > 0 ? withValue(fields?.[key], rest, value) : value;
  if (key !== '0') return { ...fields, [key]: inner };
  return [inner, ...(Array.isArray(fields) ? fields.slice(1) : [])];
}

const inUrl = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed(),
  );

function requestFor(route, fields) {
  const [method, pattern] = route.split(' ');
  const rest = Object.entries(fields).filter(([name]) => !pattern.includes(`{${name}}`));
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) => inUrl(fields[name]));
  if (!/GET|DELETE/.test(method)) return { method, url: path, body: Object.fromEntries(rest) };
  const given = rest.filter(([, value]) => value !== undefined);
  return {
    method,
    url: `${path}?${given.map(([name, value]) => `${name}=${inUrl(value)}`).join('&')}`,
  };
}

/** A server, the inputs of every route in its OpenAPI document, and one way to call any of them. */
export async function startWalker() {
  const database = freezable(await openTestDatabase());
  const server = await startServer({ database, env });
  const { paths } = await server.nobody.get('/openapi.json');
  const inputs = new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        inputsOf(operation),
      ]),
    ),
  );

  // The clock stands still by the time of the first call, so a token stays good.
  const tokens = new Map();
  async function call(person, route, fields, overrides = {}) {
    if (!tokens.has(person)) tokens.set(person, await person.getToken());
    const token = tokens.get(person);
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...overrides.headers };
    const reply = await server.app.inject({ ...requestFor(route, fields), ...overrides, headers });
    return { status: reply.statusCode, text: reply.body };
  }

  return { server, inputs, call, freeze: database.freeze };
}
