// Lints the sources on stdin with the project's configuration and prints the messages of each.
// It is a process of its own because ESLint loads its configuration through a dynamic import.

const { readFileSync } = require('node:fs');

const { ESLint } = require('eslint');
const typescriptEslint = require('typescript-eslint');

async function main() {
  // The sources are not on disk, so they have no type information.
  const eslint = new ESLint({ overrideConfig: typescriptEslint.configs.disableTypeChecked });
  const messageLists = [];
  for (const { filePath, code } of JSON.parse(readFileSync(0, 'utf8'))) {
    const [result] = await eslint.lintText(code, { filePath });
    messageLists.push(result.messages.map(({ message }) => message));
  }
  process.stdout.write(JSON.stringify(messageLists));
}

void main();
