/** Matches an accessibility label that is `label`, or whose comma-separated parts start with it. */
export function createLabelPattern(label: string) {
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(،|$)`);
}
