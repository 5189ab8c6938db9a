import { z } from 'zod';
import { reportError } from '@/lib/errors/report-error';
import type { RecordFormat } from './record-formats';

export interface DecodedRecord<Value> {
  value: Value;
  /**
   * - `invalid`: `value` lacks some or all of the stored content.
   * - `newer`: a later release wrote the record, and `value` is the default.
   */
  status: 'absent' | 'valid' | 'invalid' | 'newer';
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export function encodeRecord<Value>(format: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({ version: getCurrentVersion(format), data: value });
}

export function decodeRecord<Value>(
  format: RecordFormat<Value>,
  storedText: string | null,
): DecodedRecord<Value> {
  if (storedText === null) return { value: format.defaultValue, status: 'absent' };
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(storedText));
    if (version > getCurrentVersion(format)) return { value: format.defaultValue, status: 'newer' };
    const migrations = format.migrations.slice(version - 1);
    const currentData = migrations.reduce((olderData, migrate) => migrate(olderData), data);
    return validateData(format, currentData);
  } catch (error) {
    reportError(`decode ${format.key}`, error);
    return { value: format.defaultValue, status: 'invalid' };
  }
}

function getCurrentVersion(format: RecordFormat<unknown>): number {
  return format.migrations.length + 1;
}

function validateData<Value>(format: RecordFormat<Value>, data: unknown): DecodedRecord<Value> {
  const result = format.schema.safeParse(data);
  if (result.success) return { value: result.data, status: 'valid' };
  reportError(`validate ${format.key}`, result.error);
  return {
    value: format.recoverValue?.(data, format.defaultValue) ?? format.defaultValue,
    status: 'invalid',
  };
}
