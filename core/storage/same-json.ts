type Fields = Record<string, unknown>;

const hasFields = (json: unknown): json is Fields => typeof json === "object" && json !== null;

/** Whether they hold the same, in whatever order their fields were written. */
export function isSameJson(a: unknown, b: unknown): boolean {
  if (!hasFields(a) || !hasFields(b)) {
    return a === b;
  }
  return (
    Array.isArray(a) === Array.isArray(b) &&
    Object.keys(a).every((key) => isSameJson(a[key], b[key])) &&
    Object.keys(b).every((key) => key in a || b[key] === undefined)
  );
}
