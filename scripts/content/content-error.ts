export interface ContentProblem {
  /** A file path, followed by `:line` when the line is known. */
  location: string;
  /** Names the id and the cause. */
  message: string;
}

/** Invalid pipeline input. The message lists every problem, one per line. */
export class ContentError extends Error {
  override readonly name = 'ContentError';
  readonly problems: ContentProblem[];

  constructor(problems: ContentProblem[]) {
    super(problems.map(({ location, message }) => `${location}: ${message}`).join('\n'));
    this.problems = problems;
  }
}

/** Runs `read`. On a ContentError, appends its problems to `problems` and returns undefined. */
export function collectProblems<Value>(
  problems: ContentProblem[],
  read: () => Value,
): Value | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    problems.push(...error.problems);
    return undefined;
  }
}

/** Returns a problem for each record that repeats the `idName` field of an earlier record. */
export function findDuplicateIds<IdName extends string>(
  records: (Record<IdName, string> & { location: string })[],
  idName: IdName,
): ContentProblem[] {
  const firstLocations = new Map<string, string>();
  const problems: ContentProblem[] = [];
  for (const { [idName]: id, location } of records) {
    const firstLocation = firstLocations.get(id);
    if (firstLocation === undefined) firstLocations.set(id, location);
    else
      problems.push({ location, message: `Duplicate ${idName} ${id}, first at ${firstLocation}` });
  }
  return problems;
}
