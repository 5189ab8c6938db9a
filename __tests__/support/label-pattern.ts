/**
 * Matches an accessibility label that is `label`, or whose comma-separated parts start with it.
 * Any whitespace matches a space, because the test libraries normalize a no-break space.
 */
export function createLabelPattern(label: string) {
  const source = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
  return new RegExp(`^${source}(،|$)`);
}
