import { z } from 'zod';
import type { RecordFormat } from './record-formats';

interface DecodedRecord<Value> {
  value: Value;
  /** False when `value` lacks some or all of the stored text's content. */
  isComplete: boolean;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function encodeRecord<Value>(format: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, data: value });
}

export function decodeRecord<Value>(
  format: RecordFormat<Value>,
  storedText: string | null,
): DecodedRecord<Value> {
  if (storedText === null) return { value: format.defaultValue, isComplete: true };
  const envelope = parseEnvelope(storedText);
  if (envelope?.version !== format.version)
    return { value: format.defaultValue, isComplete: false };
  const result = format.schema.safeParse(envelope.data);
  if (result.success) return { value: result.data, isComplete: true };
  return { value: format.recoverValue?.(envelope.data) ?? format.defaultValue, isComplete: false };
}

function parseEnvelope(storedText: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(storedText));
  } catch {
    return null;
  }
}
