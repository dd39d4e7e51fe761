/* global sharp */
import { existsSync, readdirSync } from 'node:fs';
import {
  readPlist,
  readProjectFile,
  readSourceCode,
  resolveProjectPath,
} from './projectFiles';
import { readXcodeProject } from './xcodeProject';

const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const infoPlist = readPlist('ios/Jawla/Info.plist');
const privacyManifest = readPlist('ios/Jawla/PrivacyInfo.xcprivacy');
const podfile = readSourceCode('ios/Podfile');
const appDelegate = readSourceCode('ios/Jawla/AppDelegate.swift');
const project = readXcodeProject();

function listFileNames(directory, extension) {
  return readdirSync(resolveProjectPath(directory)).filter(name =>
    name.endsWith(extension),
  );
}

function readLocalizedStrings(language) {
  const entries = readProjectFile(
    `ios/Jawla/${language}.lproj/InfoPlist.strings`,
  ).matchAll(/^"(\w+)" = "(.*)";$/gm);
  return Object.fromEntries([...entries].map(([, key, text]) => [key, text]));
}

describe('the Xcode target', () => {
  test('compiles every Swift file', () => {
    const expectedPaths = listFileNames('ios/Jawla', '.swift').map(
      name => `ios/Jawla/${name}`,
    );

    expect([...project.sourcePaths].sort()).toEqual(expectedPaths);
  });

  test.each([
    'ios/Jawla/Images.xcassets',
    'ios/Jawla/PrivacyInfo.xcprivacy',
    'ios/Jawla/en.lproj/InfoPlist.strings',
    'ios/Jawla/ar.lproj/InfoPlist.strings',
    ...listFileNames('assets/fonts', '.ttf').map(
      name => `assets/fonts/${name}`,
    ),
  ])('copies %s into the app', resourcePath => {
    expect(project.resourcePaths).toContain(resourcePath);
  });

  test('refers to no missing resource', () => {
    const missingPaths = project.resourcePaths.filter(
      resourcePath => !existsSync(resolveProjectPath(resourcePath)),
    );

    expect(missingPaths).toEqual([]);
  });

  test('requires the iOS version of the Podfile, 15.5', () => {
    expect([
      podfile.match(/^platform :ios, '(.*)'/m)[1],
      ...project.getBuildSettings('IPHONEOS_DEPLOYMENT_TARGET'),
    ]).toEqual(['15.5', '15.5', '15.5']);
  });
});

describe('permissions', () => {
  test('the camera and location handlers are compiled', () => {
    expect(podfile).toContain(
      "setup_permissions(['Camera', 'LocationWhenInUse'])",
    );
  });

  test.each(USAGE_KEYS)('%s has the same English text in both files', key => {
    expect(infoPlist).toHaveProperty(key, readLocalizedStrings('en')[key]);
  });

  test.each(USAGE_KEYS)('%s is translated into Arabic', key => {
    expect(readLocalizedStrings('ar')[key]).toMatch(/^[^A-Za-z]{20,}$/);
  });
});

describe('Arabic', () => {
  test('is a known region of the project', () => {
    expect(project.knownRegions).toContain('ar');
  });

  test('is a localization of the bundle', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'ar']);
  });

  test('the home screen shows the Arabic name', () => {
    expect(readLocalizedStrings('ar').CFBundleDisplayName).toBe('جولة');
  });

  test('the direction is set before React Native starts', () => {
    expect(appDelegate).toMatch(
      /applyLayoutDirection\(\).*RCTReactNativeFactory\(delegate/s,
    );
  });

  test('right-to-left is forced for a first language of Arabic only', () => {
    expect(appDelegate).toMatch(
      /preferredLanguages\.first.*== "ar".*allowRTL\(isArabic\).*forceRTL\(isArabic\)/s,
    );
  });
});

describe('background fetch', () => {
  test('is permitted for the task identifier of the library', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  test('JavaScript starts even when no scene connects', () => {
    expect(appDelegate).toContain('initializeReactHost(');
  });
});

describe('privacy', () => {
  test('the manifest declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the manifest gives a reason for reading free disk space', () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['E174.1'],
    });
  });

  test('the documents directory is hidden from the Files app', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });
});

test('a release build, which has no default dev menu configuration, passes an empty one', () => {
  expect(appDelegate).toContain(
    'RCTDevMenuConfiguration.default() ?? RCTDevMenuConfiguration()',
  );
});

test('the scene manifest names the scene delegate', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({
      UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
    }),
  ]);
});

test('the text fonts and the icon font are registered', () => {
  expect([...infoPlist.UIAppFonts].sort()).toEqual([
    ...listFileNames('assets/fonts', '.ttf'),
    'Ionicons.ttf',
  ]);
});

test('Linking may query the phone and mail apps', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel', 'mailto']);
});

test('the app icon is 1024 px with no alpha channel', async () => {
  const iconPath = resolveProjectPath(
    'ios/Jawla/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
