import { readGradleValue, readSourceCode, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const APP_GRADLE_PATH = 'android/app/build.gradle';
const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const [application] = manifest.application;
const [activity] = application.activity;

function readResource(resourcePath) {
  return readXml(`${MAIN_DIRECTORY}/res/${resourcePath}`);
}

function readResourceValue(resourcePath, type, name) {
  const resources = readResource(resourcePath)[type];
  return resources.find(resource => resource.name === name)['#text'];
}

function readKotlin(name) {
  return readSourceCode(`${MAIN_DIRECTORY}/java/app/jawla/mobile/${name}.kt`);
}

test.each(['geo', 'tel', 'mailto'])(
  'apps that open %s: URLs are visible to Linking',
  scheme => {
    expect(manifest.queries[0].intent).toContainEqual({
      action: [{ name: 'android.intent.action.VIEW' }],
      data: [{ scheme }],
    });
  },
);

describe('system backup', () => {
  test('is off before Android 12', () => {
    expect(application.allowBackup).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    section => {
      const rulesName = application.dataExtractionRules.replace('@', '');
      const [rules] = readResource(`${rulesName}.xml`)[section];

      expect(rules).toEqual({
        exclude: expect.arrayContaining(
          ['root', 'file', 'database', 'sharedpref', 'external'].map(
            domain => ({ domain, path: '.' }),
          ),
        ),
      });
    },
  );
});

describe('Arabic', () => {
  test('the manifest supports right-to-left layout', () => {
    expect(application.supportsRtl).toBe('true');
  });

  test.each(['allowRTL', 'forceRTL'])(
    '%s follows the first device language',
    method => {
      expect(readKotlin('LayoutDirection')).toMatch(
        new RegExp(
          `isArabic = .*locales\\[0\\]\\.language == "ar".*${method}\\(context, isArabic\\)`,
          's',
        ),
      );
    },
  );

  test('the application sets the direction before React Native loads', () => {
    expect(readKotlin('MainApplication')).toMatch(
      /applyLayoutDirection\(this\).*loadReactNative\(this\)/s,
    );
  });

  test('the activity sets the direction before it creates the root view', () => {
    expect(readKotlin('MainActivity')).toMatch(
      /applyLayoutDirection\(this\).*super\.onCreate/s,
    );
  });

  test('the launcher shows the Arabic name', () => {
    expect(
      readResourceValue('values-ar/strings.xml', 'string', 'app_name'),
    ).toBe('جولة');
  });

  test('an app bundle installs every language', () => {
    expect(readGradleValue(APP_GRADLE_PATH, 'enableSplit')).toBe('false');
  });
});

describe('the activity', () => {
  test('is locked to portrait', () => {
    expect(activity.screenOrientation).toBe('portrait');
  });

  test('receives keyboard insets', () => {
    expect(activity.windowSoftInputMode).toBe('adjustResize');
  });

  test('draws edge to edge', () => {
    expect(
      readGradleValue('android/gradle.properties', 'edgeToEdgeEnabled'),
    ).toBe('true');
  });

  test('installs the screens fragment factory before it is restored', () => {
    expect(readKotlin('MainActivity')).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s,
    );
  });
});

describe('resources', () => {
  test('the notification icon is a white silhouette', () => {
    const [group] = readResource('drawable/ic_notification.xml').group;

    expect(group.path.map(shape => shape.fillColor)).toEqual(['#FFFFFF']);
  });

  test('the launcher icon has a monochrome layer', () => {
    expect(
      readResource('mipmap-anydpi-v26/ic_launcher.xml').monochrome,
    ).toEqual([{ drawable: '@drawable/ic_launcher_foreground' }]);
  });

  test('the fonts are packaged from the shared assets directory', () => {
    expect(readSourceCode(APP_GRADLE_PATH)).toContain(
      'assets.srcDir(rootProject.file("../assets"))',
    );
  });
});

describe('Gradle', () => {
  test('a release is signed with the release key only', () => {
    expect(
      readSourceCode(APP_GRADLE_PATH).match(/signingConfigs\.\w+/g),
    ).toEqual(['signingConfigs.release']);
  });

  test("Notifee's local repository is declared", () => {
    expect(readGradleValue('android/build.gradle', 'url')).toContain(
      'node_modules/@notifee/react-native/android/libs',
    );
  });
});
