/** What a device stored, or nothing if it is missing or damaged: one bad entry must not stop the app. */
export function readStoredJson<Value>(text: string | null): Value | undefined {
  try {
    return (JSON.parse(text ?? 'null') as Value | null) ?? undefined;
  } catch {
    return undefined;
  }
}
