import { readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { readExpoJson } from './expoCli.mjs';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

const PERMISSION_ELEMENTS = ['uses-permission', 'uses-permission-sdk-23'];
const RELEASE_SOURCE_SETS = ['main', 'release'];

function listPermissions({ manifest }) {
  return PERMISSION_ELEMENTS.flatMap((element) => manifest[element] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isBlocked: $['tools:node'] === 'remove',
  }));
}

/** Returns the manifests under node_modules that Gradle can merge into a release build. */
function listLibraryManifestPaths() {
  return readdirSync('node_modules', { recursive: true })
    .filter((path) => /^AndroidManifest\w*\.xml$/.test(basename(path)))
    .filter((path) => RELEASE_SOURCE_SETS.includes(basename(dirname(path))))
    .map((path) => join('node_modules', path));
}

const appConfig = readExpoJson(['config', '--type', 'introspect']);
const appManifest = appConfig._internal.modResults.android.manifest;
const blockedNames = listPermissions(appManifest)
  .filter(({ isBlocked }) => isBlocked)
  .map(({ name }) => name);

const manifestBySource = new Map([['app.json', appManifest]]);
for (const path of listLibraryManifestPaths()) {
  manifestBySource.set(path, await readAndroidManifestAsync(path));
}

const violations = [...manifestBySource].flatMap(([source, manifest]) =>
  listPermissions(manifest)
    .filter(({ name, isBlocked }) => !isBlocked && !blockedNames.includes(name))
    .map(({ name }) => `${source} requests ${name}, which is not in android.blockedPermissions`),
);

if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`No Android permission is requested by ${manifestBySource.size} manifests.`);
}
