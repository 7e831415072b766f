/** Runs `expo prebuild` in a temporary copy, and compares the permissions with those that we use. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  // The development client adds this one, and its build phase strips it from a release build.
  'NSLocalNetworkUsageDescription',
];

function readFiles(pattern: string): string {
  return globSync(pattern)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

/** Gradle merges the libraries' manifests into the app's, which can remove their permissions. */
function listAndroidPermissions(projectDirectory: string): string[] {
  const manifests =
    readFiles(`${projectDirectory}/android/app/src/main/AndroidManifest.xml`) +
    readFiles('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml');
  const elements = [
    ...manifests.matchAll(
      /<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g,
    ),
  ];
  const removedNames = elements
    .filter(([element]) => element.includes('tools:node="remove"'))
    .map(([, name]) => name);
  return [...new Set(elements.map(([, name = '']) => name))]
    .filter((name) => !removedNames.includes(name))
    .sort();
}

function listIosUsageKeys(projectDirectory: string): string[] {
  return [
    ...(readFiles(`${projectDirectory}/ios/*/Info.plist`).match(/NS\w+UsageDescription/g) ?? []),
  ].sort();
}

const directory = mkdtempSync(path.join(tmpdir(), 'dewbook-prebuild-'));
try {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(name, path.join(directory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  execFileSync('expo', ['prebuild', '--no-install'], {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const permissions = {
    android: listAndroidPermissions(directory),
    ios: listIosUsageKeys(directory),
  };
  assert.deepEqual(permissions, {
    android: EXPECTED_ANDROID_PERMISSIONS,
    ios: EXPECTED_IOS_USAGE_KEYS,
  });
  console.log(permissions);
} finally {
  rmSync(directory, { recursive: true });
}
