export interface ValidationIssue {
  /** A file path, followed by `:line` when the line is known. */
  location: string;
  /** Names the id and the cause. */
  message: string;
}

/** Invalid pipeline input. The message lists every issue, one per line. */
export class ContentError extends Error {
  override readonly name = 'ContentError';
  readonly issues: ValidationIssue[];

  constructor(issues: ValidationIssue[]) {
    super(issues.map(({ location, message }) => `${location}: ${message}`).join('\n'));
    this.issues = issues;
  }
}

/** Runs `read`. On a ContentError, appends its issues to `issues` and returns undefined. */
export function collectIssues<Value>(
  issues: ValidationIssue[],
  read: () => Value,
): Value | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    issues.push(...error.issues);
    return undefined;
  }
}

/** Returns an issue for each record that repeats the `idName` field of an earlier record. */
export function findDuplicateIds<IdName extends string>(
  records: (Record<IdName, string> & { location: string })[],
  idName: IdName,
): ValidationIssue[] {
  const firstLocations = new Map<string, string>();
  const issues: ValidationIssue[] = [];
  for (const { [idName]: id, location } of records) {
    const firstLocation = firstLocations.get(id);
    if (firstLocation === undefined) firstLocations.set(id, location);
    else issues.push({ location, message: `Duplicate ${idName} ${id}, first at ${firstLocation}` });
  }
  return issues;
}
