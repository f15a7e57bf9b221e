import { z } from "zod";

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), value: z.unknown() });

export function serializeRecord(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

/** Throws if `text` is not JSON, has another schema version, or does not match `schema`. */
export function parseRecord<Value>(text: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
}
