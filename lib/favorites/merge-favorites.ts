import { type Favorite, getTargetKey } from './favorite';
import { mergeNotes, replaceNote } from './note';

/**
 * Returns every record of `favorites`, followed by one for each new target of `additions`. An
 * addition whose target is already present contributes its note, and its date if that is earlier.
 */
export function mergeFavorites(favorites: Favorite[], additions: Favorite[]): Favorite[] {
  const groups = favorites.map(createGroup);
  const groupsByTarget = new Map(groups.map((group) => [getTargetKey(group.favorite), group]));
  for (const addition of additions) {
    const targetKey = getTargetKey(addition);
    const existingGroup = groupsByTarget.get(targetKey);
    if (existingGroup) {
      existingGroup.duplicates.push(addition);
    } else {
      const group = createGroup(addition);
      groups.push(group);
      groupsByTarget.set(targetKey, group);
    }
  }
  return groups.map(mergeGroup);
}

interface TargetGroup {
  favorite: Favorite;
  duplicates: Favorite[];
}

function createGroup(favorite: Favorite): TargetGroup {
  return { favorite, duplicates: [] };
}

function mergeGroup({ favorite, duplicates }: TargetGroup): Favorite {
  if (duplicates.length === 0) return favorite;
  const records = [favorite, ...duplicates];
  const { createdAt } = records.reduce((earliest, record) =>
    record.createdAt < earliest.createdAt ? record : earliest,
  );
  return replaceNote({ ...favorite, createdAt }, mergeNotes(records.map(({ note = '' }) => note)));
}
