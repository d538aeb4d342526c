const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Orders `people` by name, with the one for which `isCurrentUser` holds first. */
export function sortPeople<Person extends { displayName: string }>(
  people: Person[],
  isCurrentUser: (person: Person) => boolean,
): Person[] {
  return [...people].sort(
    (first, second) =>
      Number(isCurrentUser(second)) - Number(isCurrentUser(first)) ||
      compareNames(first.displayName, second.displayName),
  );
}
