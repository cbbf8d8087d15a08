/**
 * Starts the development server and the browser preview.
 * With --build, the preview is a production build that does not reload.
 */
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {parseArgs} from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const VITE_CONFIG_PATH = path.join(__dirname, 'vite.config.mts');
const DEFAULT_PREVIEW_PORT = 5173;
const SERVER_URL_LINE = /^Server: +(\S+)$/;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findPython(): string {
  const {error, stdout} = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (error) {
    exitWithMessage(
      'Poetry is missing: install it (https://python-poetry.org/docs/), then run `poetry -C server install`.',
    );
  }
  const python = stdout.trim();
  if (!python || spawnSync(python, ['-c', 'import apiflask']).status !== 0) {
    exitWithMessage(
      'The server’s packages are missing: run `poetry -C server install`.',
    );
  }
  return python;
}

/** Resolves with the server's URL once it listens. Either process ends the other. */
function startServer(): Promise<string> {
  const server = spawn(findPython(), ['-u', '-m', 'dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.on('exit', exitCode => process.exit(exitCode ?? 1));
  process.on('exit', () => server.kill());
  return new Promise(resolve => {
    createInterface(server.stdout).on('line', line => {
      const serverUrl = SERVER_URL_LINE.exec(line)?.[1];
      if (serverUrl) {
        resolve(serverUrl);
      } else {
        console.log(line);
      }
    });
  });
}

/** Builds the preview into a temporary directory and returns its path. */
async function buildPreview(): Promise<string> {
  const {build} = await import('vite');
  const outDir = mkdtempSync(path.join(tmpdir(), 'tablemate-preview-'));
  process.on('exit', () => rmSync(outDir, {recursive: true, force: true}));
  await build({
    configFile: VITE_CONFIG_PATH,
    build: {outDir, emptyOutDir: true},
  });
  return outDir;
}

/** Serves the build in `outDir`, or else the source files. Resolves with the URL. */
async function startPreview(serverUrl: string, outDir?: string) {
  const {createServer, preview} = await import('vite');
  process.env.SERVER_URL = serverUrl;
  const address = {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT),
  };
  const config = {configFile: VITE_CONFIG_PATH};
  const server = outDir
    ? await preview({...config, build: {outDir}, preview: address})
    : await (await createServer({...config, server: address})).listen();
  return server.resolvedUrls?.local[0];
}

async function main(): Promise<void> {
  const {values} = parseArgs({options: {build: {type: 'boolean'}}});
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    once(process, signal).then(() => process.exit(0));
  }
  const [serverUrl, outDir] = await Promise.all([
    startServer(),
    values.build ? buildPreview() : undefined,
  ]);
  const previewUrl = await startPreview(serverUrl, outDir);
  console.log(`\n  Preview: ${previewUrl}\n  Server:  ${serverUrl}\n`);
}

main().catch(error => exitWithMessage(String(error)));
