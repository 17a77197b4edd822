// Parses standard input in the language named by the argument, and prints where it is malformed.
const { readFileSync } = require('node:fs');
const { Language, Parser } = require('web-tree-sitter');

function faults(node) {
  if (!node.hasError) return [];
  const inner = node.children.flatMap(faults);
  return inner.length > 0 ? inner : [`line ${node.startPosition.row + 1}: ${node.type}`];
}

Parser.init().then(async () => {
  const grammar = require.resolve(`tree-sitter-wasms/out/tree-sitter-${process.argv[2]}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(grammar));
  console.log(JSON.stringify(faults(parser.parse(readFileSync(0, 'utf8')).rootNode)));
});
