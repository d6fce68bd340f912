import { execFileSync, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// The project uses no Expo account or service, so the CLI never needs the network.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI in the current terminal and adopts its exit code. */
export function runExpo(cliArguments, environment = {}) {
  const { status } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    stdio: 'inherit',
    env: { ...OFFLINE_ENVIRONMENT, ...process.env, ...environment },
  });
  process.exitCode = status ?? 1;
}

/** Runs the Expo CLI and parses its standard output as JSON. */
export function readExpoJson(cliArguments) {
  const output = execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments, '--json'], {
    encoding: 'utf8',
    env: { ...OFFLINE_ENVIRONMENT, ...process.env },
  });
  return JSON.parse(output);
}
