import { runExpo } from './expoCli.mjs';

// The Hermes compiler in the npm package has no binary for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch.startsWith('arm'));

runExpo([
  'export',
  ...['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/bundles'],
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
]);
