import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { dependencies } from '../../package.json';
import { parseXml, readXml, resolveProjectPath } from './projectFiles';

const EXPECTED_RELEASE_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];

function listPermissions(manifest, mergeRule) {
  return (manifest['uses-permission'] ?? [])
    .filter(permission => permission.node === mergeRule)
    .map(permission => permission.name.replace('android.permission.', ''));
}

function readAppManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

function readArchiveManifest(archivePath) {
  const entries = unzipSync(new Uint8Array(readFileSync(archivePath)), {
    filter: entry => entry.name === 'AndroidManifest.xml',
  });
  return parseXml(strFromU8(entries['AndroidManifest.xml']));
}

/** Includes the manifests inside .aar files, which is where Notifee declares its permissions. */
function listLibraryPermissions() {
  const filePaths = Object.keys(dependencies)
    .flatMap(name => [`${name}/android`, `${name}/platforms/android`])
    .flatMap(directory => [`${directory}/src/main`, `${directory}/libs`])
    .map(directory => resolveProjectPath('node_modules', directory))
    .filter(directory => existsSync(directory))
    .flatMap(directory =>
      readdirSync(directory, { recursive: true }).map(name =>
        path.join(directory, name),
      ),
    );
  return [
    ...filePaths
      .filter(filePath => /AndroidManifest\w*\.xml$/.test(filePath))
      .map(readXml),
    ...filePaths
      .filter(filePath => filePath.endsWith('.aar'))
      .map(readArchiveManifest),
  ].flatMap(manifest => listPermissions(manifest));
}

const appPermissions = listPermissions(readAppManifest('main'));
const removedPermissions = listPermissions(
  readAppManifest('release'),
  'remove',
);

test('a release keeps only the expected permissions after libraries merge theirs', () => {
  const mergedPermissions = new Set([
    ...appPermissions,
    ...listPermissions(readAppManifest('release')),
    ...listLibraryPermissions(),
  ]);

  const releasePermissions = [...mergedPermissions]
    .filter(permission => !removedPermissions.includes(permission))
    .sort();

  expect(releasePermissions).toEqual(EXPECTED_RELEASE_PERMISSIONS);
});

test.each([
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
])('a release removes %s whichever library declares it', permission => {
  expect(removedPermissions).toContain(permission);
});

test('a debug build can reach Metro', () => {
  expect(listPermissions(readAppManifest('debug'))).toContain('INTERNET');
});

test('the app declares the permissions that it requests at run time', () => {
  expect(appPermissions).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
  ]);
});
