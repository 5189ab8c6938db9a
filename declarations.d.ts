/** The generated packages: assets/book.json and dev/generated/book.json. */
declare module '*/book.json' {
  const bookPackage: import('@/lib/book/book-package').BookPackage;
  export default bookPackage;
}

declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}

/** Hermes has these two methods, but TypeScript declares them in one library with `toSorted`. */
interface ReadonlyArray<T> {
  findLast(predicate: (item: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (item: T, index: number) => unknown): number;
}

interface Array<T> {
  findLast(predicate: (item: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (item: T, index: number) => unknown): number;
}
