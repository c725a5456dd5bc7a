// Nothing here compiles the native modules, so their source is parsed with tree-sitter grammars.
// The Swift grammar rejects `try await` as the subject of `for` or `switch`: bind it with `let`.
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

registerDynamicLanguage({ kotlin, swift });

function listSourcePaths(extension: string) {
  const paths = readdirSync(__dirname, { recursive: true, encoding: 'utf8' });
  // Gradle writes generated sources to each module's android/build.
  return paths.filter((name) => name.endsWith(extension) && !name.includes('/android/build/'));
}

/** tree-sitter recovers with an ERROR node, or with an empty node in place of a missing token. */
function listErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(listErrorNodes);
}

function listErrorLines(language: string, source: string) {
  return listErrorNodes(parse(language, source).root()).map((node) => node.range().start.line + 1);
}

describe.each([
  { language: 'swift', extension: '.swift', keyword: 'func' },
  { language: 'kotlin', extension: '.kt', keyword: 'fun' },
])('$language', ({ language, extension, keyword }) => {
  test.each(listSourcePaths(extension))('%s has no syntax error', (sourcePath) => {
    const source = readFileSync(path.join(__dirname, sourcePath), 'utf8');

    expect(listErrorLines(language, source)).toEqual([]);
  });

  test.each([
    ['an unexpected token', 'start() {\n  print(1 = = 2)\n}\n'],
    ['a missing parenthesis', 'start() {\n  print(1\n}\n'],
    ['a missing brace', 'start() {\n  print(1)\n'],
    ['an unterminated string', 'start() {\n  print("text)\n}\n'],
  ])('%s is reported', (_name, declaration) => {
    expect(listErrorLines(language, `${keyword} ${declaration}`)).not.toEqual([]);
  });
});
