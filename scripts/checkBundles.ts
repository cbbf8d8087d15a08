/**
 * Runs the steps of a release build that need no platform SDK: it bundles the
 * app for Android and iOS, compiles both bundles with Hermes and runs codegen.
 * It fails if a bundle contains development or test code.
 */
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', '__tests__'];
/** A reserved name. The bundles are never run. */
const DEFAULT_API_BASE_URL = 'https://tablemate.example';
const HERMES_COMPILER = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const {values: options} = parseArgs({
  options: {'max-workers': {type: 'string', default: '2'}},
});

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    env: {
      ...process.env,
      API_BASE_URL: process.env.API_BASE_URL || DEFAULT_API_BASE_URL,
    },
    stdio: 'inherit',
  });
}

function assertReleaseSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const relativePaths = sources.map(source => path.relative('.', source));
  if (!relativePaths.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list the project's index.js.`);
  }
  const forbiddenPaths = relativePaths.filter(relativePath =>
    FORBIDDEN_DIRECTORIES.includes(relativePath.split(path.sep)[0]),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The release bundle contains ${forbiddenPaths.join(', ')}.`,
    );
  }
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also give Hermes an unminified bundle.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
    `--max-workers=${options['max-workers']}`,
  ]);
  assertReleaseSources(sourceMapPath);
  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

function checkCodegen(outputDirectory: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  console.log('codegen: the native module specifications are valid');
}

const temporaryDirectory = mkdtempSync(
  path.join(tmpdir(), 'tablemate-bundles-'),
);
try {
  PLATFORMS.forEach(platform => checkBundle(platform, temporaryDirectory));
  checkCodegen(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, {recursive: true});
}
