// Fails when source files import each other in a circle, even if only for types.
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import ts from 'typescript';
import { root } from './lib/prepare.js';

/** Leaves out `import()`, which runs only after its own file has loaded. */
function importedNames(file) {
  const { statements } = ts.createSourceFile(
    file,
    readFileSync(file, 'utf8'),
    ts.ScriptTarget.Latest,
  );
  return statements.flatMap(({ moduleSpecifier }) => moduleSpecifier?.text ?? []);
}

/** The files that each of a project's files imports, as the compiler resolves them. */
function importsIn(project) {
  const folder = join(root, project);
  const { config } = ts.readConfigFile(join(folder, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, folder);
  const cache = ts.createModuleResolutionCache(folder, (name) => name, options);
  const resolve = (name, file) =>
    ts.resolveModuleName(name, file, options, ts.sys, cache).resolvedModule?.resolvedFileName;
  return fileNames.map((file) => [
    file,
    importedNames(file).flatMap((name) => resolve(name, file) ?? []),
  ]);
}

const imports = new Map(['apps/api', 'apps/mobile'].flatMap(importsIn));
const visited = new Set();

function visit(file, importers) {
  if (importers.includes(file)) {
    const circle = [...importers.slice(importers.indexOf(file)), file];
    console.error(`Import circle: ${circle.map((each) => relative(root, each)).join(' > ')}`);
    process.exitCode = 1;
  } else if (!visited.has(file)) {
    visited.add(file);
    for (const imported of imports.get(file) ?? []) visit(imported, [...importers, file]);
  }
}

for (const file of imports.keys()) visit(file, []);
