import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { XMLParser } from 'fast-xml-parser';
import { copyPrebuildInputs, runPrebuild } from '@/__tests__/support/native-projects';
import { AUDIO_DIRECTORY } from '@/lib/downloads/download-paths';
import packageJson from '@/package.json';

interface Permission {
  name: string;
  node?: string;
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'toranj-prebuild-'));
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => tagName === 'uses-permission',
});

function readAndroidFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, 'android/app', filePath), 'utf8');
}

function readAndroidXml(filePath: string) {
  return xmlParser.parse(readAndroidFile(`src/main/${filePath}`), true);
}

function readApplication() {
  return readAndroidXml('AndroidManifest.xml').manifest.application;
}

/** `reference` has the form `@xml/name`. */
function readResource(reference: string) {
  return readAndroidXml(`res/${reference.slice(1)}.xml`);
}

function readLibraryPermissions(): Permission[] {
  return Object.keys(packageJson.dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => xmlParser.parse(readFileSync(file)).manifest['uses-permission'] ?? []);
}

function readAppPermissions(): Permission[] {
  return readAndroidXml('AndroidManifest.xml').manifest['uses-permission'];
}

function readInfoPlist() {
  return plist.parse(readFileSync(IOSConfig.Paths.getInfoPlistPath(projectDirectory), 'utf8'));
}

function readAppDelegate(): string {
  return IOSConfig.Paths.getAppDelegate(projectDirectory).contents;
}

beforeAll(() => {
  copyPrebuildInputs(projectDirectory);
  runPrebuild(projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('scene support', () => {
  test("Info.plist names Expo's scene delegate", () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('the app delegate lets the scene delegate start React Native', () => {
    expect(readAppDelegate()).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    expect(readAppDelegate()).not.toContain('startReactNative');
  });
});

describe('the system backup', () => {
  const asyncStorageOnly = { include: { domain: 'database', path: 'RKStorage' } };

  test('is enabled on Android', () => {
    expect(readApplication().allowBackup).toBe('true');
  });

  test('holds only AsyncStorage on Android 11 and earlier', () => {
    expect(readResource(readApplication().fullBackupContent)).toEqual({
      'full-backup-content': asyncStorageOnly,
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'holds only AsyncStorage in a %s on Android 12 and later',
    (transport) => {
      const rules = readResource(readApplication().dataExtractionRules)['data-extraction-rules'];
      expect(rules[transport]).toEqual(asyncStorageOnly);
    },
  );

  test('names the database that the installed AsyncStorage opens on Android', () => {
    const source = readFileSync(
      'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
      'utf8',
    );
    expect(source).toContain('DATABASE_NAME = "RKStorage"');
    expect(readAndroidFile('../gradle.properties')).not.toContain('AsyncStorage_useNextStorage');
  });

  test('includes AsyncStorage on iOS', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('excludes the audio directory on iOS, which each launch creates first', () => {
    const launchStatements = /didFinishLaunchingWithOptions.+?return/s.exec(readAppDelegate())?.[0];
    const expectedOrder = [
      `documentsDirectory.+"${AUDIO_DIRECTORY}"`,
      'createDirectory',
      'isExcludedFromBackup = true',
      'setResourceValues',
    ];
    expect(launchStatements).toMatch(new RegExp(expectedOrder.join('.+'), 's'));
  });
});

describe('right-to-left layout', () => {
  test('is forced on iOS', () => {
    expect(readInfoPlist()).toMatchObject({
      CFBundleDevelopmentRegion: 'fa',
      CFBundleLocalizations: ['fa'],
      ExpoLocalization_supportsRTL: true,
      ExpoLocalization_forcesRTL: true,
    });
  });

  test('is forced on Android', () => {
    expect(readApplication().supportsRtl).toBe('true');
    expect(readAndroidXml('res/values/strings.xml').resources.string).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'ExpoLocalization_supportsRTL', '#text': true }),
        expect.objectContaining({ name: 'ExpoLocalization_forcesRTL', '#text': true }),
      ]),
    );
  });
});

describe('permissions', () => {
  test("Android requests only the network and playback, the libraries' manifests included", () => {
    const permissions = [...readAppPermissions(), ...readLibraryPermissions()];
    const requestedNames = new Set(permissions.map(({ name }) => name));
    for (const { name, node } of permissions) if (node === 'remove') requestedNames.delete(name);
    expect([...requestedNames].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
    ]);
  });

  test.each(['USE_BIOMETRIC', 'USE_FINGERPRINT'])(
    'Android removes %s, which expo-secure-store inherits from androidx.biometric',
    (name) => {
      const expectedPermission = { name: `android.permission.${name}`, node: 'remove' };
      expect(readAppPermissions()).toContainEqual(expectedPermission);
    },
  );

  test('iOS has no usage description', () => {
    const keys = Object.keys(readInfoPlist());
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('iOS has no code signing entitlement', () => {
    const files = IOSConfig.Paths.getAllEntitlementsPaths(projectDirectory);
    expect(files.map((file) => plist.parse(readFileSync(file, 'utf8')))).toEqual([{}]);
  });

  test('audio is the only iOS background mode', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio']);
  });
});

describe('versions', () => {
  test('both platforms have the version of package.json', () => {
    expect(readInfoPlist().CFBundleShortVersionString).toBe(packageJson.version);
    expect(readAndroidFile('build.gradle')).toContain(`versionName "${packageJson.version}"`);
  });

  test("both platforms have one build number, greater than 1.0.0's", () => {
    const buildNumber = Number(readInfoPlist().CFBundleVersion);
    expect(buildNumber).toBeGreaterThan(1);
    expect(readAndroidFile('build.gradle')).toContain(`versionCode ${buildNumber}\n`);
  });
});
