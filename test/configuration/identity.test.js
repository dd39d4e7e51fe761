import appJson from '../../app.json';
import packageJson from '../../package.json';
import { readGradleValue, readSourceCode } from './projectFiles';
import { readXcodeProject } from './xcodeProject';

const project = readXcodeProject();

function listNativeValues(gradleName, xcodeName) {
  return [
    readGradleValue('android/app/build.gradle', gradleName),
    ...project.getBuildSettings(xcodeName),
  ];
}

test('app.json and both native projects have the version of package.json', () => {
  const versions = [
    appJson.version,
    ...listNativeValues('versionName', 'MARKETING_VERSION'),
  ];

  expect(new Set(versions)).toEqual(new Set([packageJson.version]));
});

test('both native projects have the same build number', () => {
  const [versionCode, ...projectVersions] = listNativeValues(
    'versionCode',
    'CURRENT_PROJECT_VERSION',
  );

  expect(projectVersions).toEqual([versionCode, versionCode]);
});

test('both native projects have the same application id', () => {
  const ids = listNativeValues('applicationId', 'PRODUCT_BUNDLE_IDENTIFIER');

  expect(new Set(ids)).toEqual(new Set(['app.jawla.mobile']));
});

test.each([
  'android/app/src/main/java/app/jawla/mobile/MainActivity.kt',
  'ios/Jawla/SceneDelegate.swift',
])('%s mounts the component that app.json names', sourcePath => {
  expect(readSourceCode(sourcePath)).toContain(`"${appJson.name}"`);
});
