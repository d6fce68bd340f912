import { runExpo } from './expoCli.mjs';

// Phones load package.json's main. Browsers get dev/public/index.html, which opens the preview.
runExpo(['start', ...process.argv.slice(2)], { EXPO_PUBLIC_FOLDER: 'dev/public' });
