import { runExpo } from './expoCli.mjs';
import { PREVIEW_DIRECTORY } from './previewConfig.mjs';

// `expo export` has no option for the entry file: it bundles the main of the project that it is
// given. dev/productionBuild is a project whose main is the dev entry point.
const options = ['--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, ...process.argv.slice(2)];
runExpo(['export', ...options, 'dev/productionBuild']);
