/** Generates the native projects in a temporary directory, and checks their release settings. */
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { runExpo } from './run-expo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const APP_ID = 'app.quoin.mobile';
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];
const REPORTING_PACKAGE_PATTERN =
  /(^|\/)(expo-(updates|insights|observe)|@sentry|@react-native-firebase|@segment|@amplitude|posthog)/;

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'quoin-native-'));

/** Without whitespace between tags, so that neighbouring tags can be matched as one string. */
function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

/** The first capture group of each match. */
function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}

function checkEqual(setting: string, actual: unknown, expected: unknown): void {
  if (isDeepStrictEqual(actual, expected)) return console.log(`pass  ${setting}`);
  const values = `expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`;
  console.error(`FAIL  ${setting}: ${values}`);
  process.exitCode = 1;
}

function checkContains(setting: string, text: string, ...fragments: string[]): void {
  const foundFragments = fragments.filter((fragment) => text.includes(fragment));
  checkEqual(setting, foundFragments, fragments);
}

function checkFilesExist(setting: string, directory: string, fileNames: string[]): void {
  const foundNames = fileNames.filter((name) =>
    existsSync(path.join(projectDirectory, directory, name)),
  );
  checkEqual(setting, foundNames, fileNames);
}

function checkIosIdentity(): void {
  const info = readProjectFile('ios/Quoin/Info.plist');
  const project = readProjectFile('ios/Quoin.xcodeproj/project.pbxproj');
  const [phoneOrientations = ''] = findAll(info, /Orientations<\/key>(.*?)<\/array>/g);
  const [tabletOrientations = ''] = findAll(info, /Orientations~ipad<\/key>(.*?)<\/array>/g);

  checkContains('iOS name', info, '<key>CFBundleDisplayName</key><string>Quoin</string>');
  checkContains('iOS identifier', project, `PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}"`);
  checkContains('iOS runs on iPhone and iPad', project, 'TARGETED_DEVICE_FAMILY = "1,2"');
  checkContains('iPad allows Split View', info, '<key>UIRequiresFullScreen</key><false/>');
  // In landscape an iPhone presents a sheet full screen, with no gesture that closes it.
  checkEqual('iPhone orientations', findAll(phoneOrientations, /Orientation(\w+)</g), ['Portrait']);
  checkEqual('iPad orientation count', findAll(tabletOrientations, /(<string>)/g).length, 4);
  checkContains('iOS follows the system theme', info, 'Style</key><string>Automatic</string>');
  checkFilesExist('iOS icons and splash images', 'ios/Quoin/Images.xcassets', [
    'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'AppIcon.appiconset/App-Icon-dark-1024x1024@1x.png',
    'SplashScreenLogo.imageset/image.png',
    'SplashScreenLogo.imageset/dark_image.png',
  ]);
  checkContains(
    'iOS memory entitlements',
    readProjectFile('ios/Quoin/Quoin.entitlements'),
    'kernel.extended-virtual-addressing</key><true/>',
    'kernel.increased-memory-limit</key><true/>',
  );
}

function checkIosPrivacy(): void {
  const info = readProjectFile('ios/Quoin/Info.plist');
  const privacyManifest = readProjectFile('ios/Quoin/PrivacyInfo.xcprivacy');
  const permissions = findAll(info, /<key>NS(\w+)UsageDescription</g);

  checkEqual('iOS permissions', permissions, [
    'Camera',
    'LocalNetwork',
    'PhotoLibraryAdd',
    'PhotoLibrary',
  ]);
  checkEqual(
    'iOS permission texts are the app’s own',
    findAll(info, /<key>NS(\w+)UsageDescription<\/key><string>Quoin /g),
    permissions,
  );
  checkEqual('iOS cleartext opt-outs', findAll(info, /<key>(NSAllows\w+)<\/key><true\/>/g), []);
  checkEqual(
    'iOS cleartext hosts',
    findAll(info, /<key>([^<]+)<\/key><dict><key>NSExceptionAllowsInsecureHTTPLoads/g),
    LOOPBACK_HOSTS,
  );
  checkContains(
    'iOS privacy manifest declares no tracking or collection',
    privacyManifest,
    '<key>NSPrivacyTracking</key><false/>',
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
  );
  checkEqual(
    'iOS privacy manifest API categories',
    findAll(privacyManifest, /NSPrivacyAccessedAPICategory(\w+)/g),
    ['FileTimestamp', 'DiskSpace', 'UserDefaults', 'SystemBootTime'],
  );
  checkContains(
    'iOS update service is off',
    readProjectFile('ios/Quoin/Supporting/Expo.plist'),
    '<key>EXUpdatesEnabled</key><false/>',
  );
}

function checkAndroidIdentity(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const strings = readProjectFile('android/app/src/main/res/values/strings.xml');
  const buildScript = readProjectFile('android/app/build.gradle');
  const properties = readProjectFile('android/gradle.properties');

  checkContains('Android name', strings, '<string name="app_name">Quoin</string>');
  checkContains('Android identifier', buildScript, `applicationId '${APP_ID}'`);
  checkEqual('Android orientation locks', findAll(manifest, /screenOrientation="(\w+)"/g), []);
  checkContains('Android draws edge to edge', properties, 'edgeToEdgeEnabled=true');
  // llama.rn has no 32-bit build.
  checkContains('Android is 64-bit only', properties, 'Architectures=arm64-v8a,x86_64\n');
  // Below Android 10, expo-image-picker needs the storage permission to take a photo.
  checkContains('Android 10 or later', properties, 'android.minSdkVersion=29');
  checkFilesExist('Android icons and splash images', 'android/app/src/main/res', [
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ]);
}

function checkAndroidPrivacy(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const network = readProjectFile('android/app/src/main/res/xml/network_security_config.xml');
  const extraction = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  const permissions = findAll(manifest, /<uses-permission [^>]*\.(\w+)"\/>/g);
  const storageDomains = ['root', 'file', 'database', 'sharedpref', 'external'];

  checkEqual('Android permissions', permissions, ['CAMERA', 'INTERNET', 'VIBRATE']);
  checkContains(
    'Android removes microphone, location and storage permissions',
    manifest,
    ...['RECORD_AUDIO', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'READ_MEDIA_IMAGES']
      .concat('READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE')
      .map((name) => `${name}" tools:node="remove"`),
  );
  checkEqual(
    'Android removes ML Kit’s uploader',
    findAll(manifest, /datatransport[\w.]*\.(\w+)" tools:node="remove"/g),
    [
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ],
  );
  checkContains(
    'Android applies the backup and network rules',
    manifest,
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:networkSecurityConfig="@xml/network_security_config"',
  );
  for (const tag of ['cloud-backup', 'device-transfer']) {
    const [rules = ''] = findAll(extraction, new RegExp(`<${tag}>(.*)</${tag}>`, 'g'));
    checkEqual(
      `Android ${tag} exclusions`,
      findAll(rules, /exclude domain="(\w+)"/g),
      storageDomains,
    );
  }
  checkContains(
    'Android refuses cleartext',
    network,
    'base-config cleartextTrafficPermitted="false"',
  );
  checkEqual('Android cleartext hosts', findAll(network, />([^<]+)<\/domain>/g), LOOPBACK_HOSTS);
  checkContains(
    'Android compiles llama.rn from source, with the logging patch',
    readProjectFile('android/gradle.properties'),
    'rnllamaBuildFromSource=true',
  );
  checkContains(
    'Android update service is off',
    manifest,
    'updates.ENABLED" android:value="false"',
  );
}

function checkAndroidRequests(): void {
  const sourceDirectory = 'android/app/src/main/java/app/quoin';
  checkFilesExist('Android has the one-shot HTTP client', sourceDirectory, [
    'network/OneShotClientFactory.kt',
  ]);
  checkContains(
    'Android registers the one-shot HTTP client',
    readProjectFile(`${sourceDirectory}/mobile/MainApplication.kt`),
    'setOkHttpClientFactory(app.quoin.network.OneShotClientFactory())',
  );
}

function checkPackages(): void {
  const lockfile = readFileSync('package-lock.json', 'utf8');
  const reportingPackages = findAll(lockfile, /"node_modules\/([^"]+)": \{/g).filter((name) =>
    REPORTING_PACKAGE_PATTERN.test(name),
  );
  checkEqual('No analytics or update package', reportingPackages, []);
  runExpo(['install', '--check']);
}

try {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
  checkIosIdentity();
  checkIosPrivacy();
  checkAndroidIdentity();
  checkAndroidPrivacy();
  checkAndroidRequests();
  checkPackages();
} finally {
  rmSync(projectDirectory, { recursive: true });
}
