import type {LaunchOptions} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is missing: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** With `microphoneWavPath`, that file is the browser's microphone. */
export function createLaunchOptions(microphoneWavPath?: string): LaunchOptions {
  const microphoneArguments = microphoneWavPath
    ? [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${microphoneWavPath}`,
      ]
    : [];
  return {
    executablePath: findChromium(),
    // Playwright itself disables background networking, component updates and sync.
    args: ['--disable-gpu', '--disable-quic', ...microphoneArguments],
  };
}
