/** The generated packages: assets/book.json and dev/generated/book.json. */
declare module '*/book.json' {
  const bookPackage: import('@/lib/book/book-package').BookPackage;
  export default bookPackage;
}

declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
