import { normalizeText, removeSeparators } from '@/lib/persian/normalize';
import type { ValidationIssue } from './content-error';
import type { TableRow } from './table-file';

/** Checks that the `column` field of each row has words, and that no two are equal when normalized. */
export function findUniqueTextIssues<Column extends string>(
  rowsById: Map<string, TableRow<Column>>,
  column: NoInfer<Column>,
): ValidationIssue[] {
  const firstUses = new Map<string, string>();
  const issues: ValidationIssue[] = [];
  for (const [id, { [column]: text, location }] of rowsById) {
    const comparisonKey = removeSeparators(normalizeText(text));
    const firstUse = firstUses.get(comparisonKey);
    if (comparisonKey === '') {
      issues.push({ location, message: `Empty ${column} for ${id}: "${text}" has no words` });
    } else if (firstUse !== undefined) {
      issues.push({ location, message: `Duplicate ${column} for ${id}, first for ${firstUse}` });
    } else {
      firstUses.set(comparisonKey, `${id} at ${location}`);
    }
  }
  return issues;
}
