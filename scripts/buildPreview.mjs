import { runExpo } from './expoCli.mjs';
import { PREVIEW_DIRECTORY } from './previewConfig.mjs';

// `expo export` has no option for the entry file: it bundles the main of the project that it is
// given. dev/productionBuild is a project whose main is the dev entry point.
// The caller's options come first: the CLI ignores a project path that follows a boolean option.
const options = [...process.argv.slice(2), '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY];
runExpo(['export', ...options, 'dev/productionBuild']);
