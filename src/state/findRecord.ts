import { isObservable, type Observable } from "@legendapp/state";

/** Observable. A link can carry any `id`, and Legend State resolves "get" or "constructor" to a function. */
export function findRecord<Value extends { id: string }>(
  records$: Record<string, Observable<Value>>,
  id: string,
): Value | undefined {
  const record$: unknown = records$[id];
  const record: Value | undefined = isObservable(record$) ? record$.get() : undefined;
  return record?.id === id ? record : undefined;
}
