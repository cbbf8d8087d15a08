/**
 * Writes server/openapi.json from the Flask routes, and app/types/openapi.ts
 * from that document. With --check it leaves both as they were and fails if
 * either is stale.
 */
import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import openapiTS, {astToString} from 'openapi-typescript';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'app/types/openapi.ts';
const TYPES_HEADER = `// Generated from ${DOCUMENT_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;

async function generateFiles(): Promise<void> {
  execFileSync('poetry', ['-C', 'server', 'run', 'flask', 'openapi'], {
    stdio: 'inherit',
  });
  const syntaxTree = await openapiTS(readFileSync(DOCUMENT_PATH, 'utf8'));
  writeFileSync(TYPES_PATH, TYPES_HEADER + astToString(syntaxTree));
}

async function checkFiles(): Promise<void> {
  const originals = [DOCUMENT_PATH, TYPES_PATH].map(path => ({
    path,
    contents: readFileSync(path, 'utf8'),
  }));
  await generateFiles();
  for (const {path, contents} of originals) {
    if (readFileSync(path, 'utf8') !== contents) {
      writeFileSync(path, contents);
      console.error(`${path} is stale. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

const {values} = parseArgs({options: {check: {type: 'boolean'}}});
if (values.check) {
  checkFiles();
} else {
  generateFiles();
}
