import path from 'node:path';
import ts from 'typescript';

const SUPPORTED_BY_BOTH = [
  '[1].at(-1)',
  '[1].findLast(Boolean)',
  '"a".replaceAll("a", "b")',
  'Object.hasOwn({}, "a")',
  'new Error("a", { cause: 1 })',
];
const SUPPORTED_BY_NODE_ONLY = ['[1].toSorted()', 'new Uint8Array().toSorted()'];
const NEWER_THAN_NODE_20 = [
  'Object.groupBy([1], String)',
  'Array.fromAsync([1])',
  'Promise.withResolvers()',
  'new Set().union(new Set())',
  '[1].values().map(String)',
];
const EXPRESSIONS = [...SUPPORTED_BY_BOTH, ...SUPPORTED_BY_NODE_ONLY, ...NEWER_THAN_NODE_20];

/** Checks EXPRESSIONS in the whole program, because an imported package can reference a newer lib. */
function findRejectedExpressions(configPath: string): string[] {
  const { config } = ts.readConfigFile(configPath, ts.sys.readFile);
  const configDirectory = path.resolve(path.dirname(configPath));
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, configDirectory);
  const virtualPath = '/expressions.ts';
  const host = ts.createCompilerHost(options);
  host.readFile = (file) =>
    file === virtualPath ? EXPRESSIONS.join(';\n') : ts.sys.readFile(file);
  const program = ts.createProgram([...fileNames, virtualPath], options, host);
  const sourceFile = program.getSourceFile(virtualPath) as ts.SourceFile;
  return program
    .getSemanticDiagnostics(sourceFile)
    .map(({ start = 0 }) => EXPRESSIONS[sourceFile.getLineAndCharacterOfPosition(start).line]);
}

test('release code may call only the built-in methods that React Native guarantees', () => {
  expect(findRejectedExpressions('tsconfig.json')).toEqual([
    ...SUPPORTED_BY_NODE_ONLY,
    ...NEWER_THAN_NODE_20,
  ]);
});

test('scripts may call only the built-in methods of Node 20', () => {
  expect(findRejectedExpressions('scripts/tsconfig.json')).toEqual(NEWER_THAN_NODE_20);
});
