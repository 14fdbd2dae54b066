import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AGENT_SERVICE_TYPE } from '@armrest/shared';

const MOBILE_DIRECTORY = path.join(__dirname, '../../mobile');
const MULTICAST_ENTITLEMENT = 'com.apple.developer.networking.multicast';
const PNG_WIDTH_OFFSET = 16;

// Each run of a tool takes a second, and several tests read the same output.
const outputsByCommand = new Map<string, unknown>();

function runExpoTool(toolName: 'cli' | 'autolinking', argv: string[]) {
  const commandKey = JSON.stringify([toolName, argv]);
  if (outputsByCommand.has(commandKey)) return outputsByCommand.get(commandKey);
  const toolPath = require.resolve(`expo/bin/${toolName}`, { paths: [MOBILE_DIRECTORY] });
  const output = execFileSync(process.execPath, [toolPath, ...argv, '--json'], {
    cwd: MOBILE_DIRECTORY,
    // The developer's own build settings, in the shell or in .env, must not reach the tool.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  outputsByCommand.set(commandKey, JSON.parse(output));
  return outputsByCommand.get(commandKey);
}

/** Evaluates the config file without Expo's plugins, and restores the environment. */
function evaluateConfig(buildSettings: Record<string, string>) {
  const environment = jest.replaceProperty(process, 'env', buildSettings);
  jest.resetModules();
  try {
    return jest.requireActual(path.join(MOBILE_DIRECTORY, 'app.config.ts')).default;
  } finally {
    environment.restore();
  }
}

function listLinkedLibraries(platform: string): { name: string; androidDirectory?: string }[] {
  const { dependencies } = runExpoTool('autolinking', ['react-native-config', '-p', platform]);
  const { modules } = runExpoTool('autolinking', ['resolve', '-p', platform]);
  return [
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      androidDirectory: platforms.android?.sourceDir,
    })),
    ...modules.map(({ packageName, projects }) => ({
      name: packageName,
      androidDirectory: projects?.[0].sourceDir,
    })),
  ];
}

/** The app's and the linked libraries' permissions, less those that the app's manifest removes. */
function listMergedPermissions(): string[] {
  const libraryPermissions = listLinkedLibraries('android')
    .map(({ androidDirectory }) => path.join(androidDirectory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s[^>]*?:name="(.+?)"/g),
    ])
    .map(([, permission]) => permission);
  const permissions = new Set(libraryPermissions);
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

function readLibraryFile(libraryName: string, filePath: string): string {
  const manifestPath = require.resolve(`${libraryName}/package.json`, {
    paths: [MOBILE_DIRECTORY],
  });
  return readFileSync(path.join(path.dirname(manifestPath), filePath), 'utf8');
}

const config = runExpoTool('cli', ['config', '--type', 'introspect']);
const { ios, android } = config._internal.modResults;
const [androidApplication] = android.manifest.manifest.application;

describe('both platforms', () => {
  test('name the app Armrest', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Armrest');
    expect(android.strings.resources.string).toContainEqual({
      $: { name: 'app_name' },
      _: 'Armrest',
    });
  });

  test.each([
    [{}, 'app.armrest.mobile'],
    [{ ARMREST_BUNDLE_ID: 'com.example.armrest' }, 'com.example.armrest'],
  ])('derive the bundle id from the build settings %j', (buildSettings, expectedId) => {
    expect(evaluateConfig(buildSettings)).toMatchObject({
      ios: { bundleIdentifier: expectedId },
      android: { package: expectedId },
    });
  });

  test.each([
    ['ARMREST_BUNDLE_ID', 'my armrest'],
    ['ARMREST_IOS_MULTICAST', 'maybe'],
  ])('refuse %s=%s by name', (settingName, value) => {
    expect(() => evaluateConfig({ [settingName]: value })).toThrow(settingName);
  });

  test.each([
    ['icon', config.icon],
    ...Object.entries(config.android.adaptiveIcon),
    ['splash image', config.plugins.find(([name]) => name === 'expo-splash-screen')[1].image],
  ])('have a 1024 px %s', (_imageName, imagePath) => {
    const png = readFileSync(path.join(MOBILE_DIRECTORY, imagePath));

    expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1024);
  });

  test('use at least Reanimated 4.5.5, before which an open sheet can vanish', () => {
    const { version } = JSON.parse(readLibraryFile('react-native-reanimated', 'package.json'));

    expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  });

  test.each(['ios', 'android'])('build for a connected phone with npm run %s', (platform) => {
    const { scripts } = jest.requireActual(path.join(MOBILE_DIRECTORY, 'package.json'));

    expect(scripts[platform]).toContain('--device');
  });

  test.each(['ios', 'android'])("link every adapter's library on %s", (platform) => {
    expect(listLinkedLibraries(platform).map(({ name }) => name)).toEqual(
      expect.arrayContaining([
        '@react-native-community/netinfo',
        'expo-camera',
        'expo-crypto',
        'expo-file-system',
        'expo-secure-store',
        'expo-sqlite',
        'react-native-nitro-modules',
        'react-native-quick-base64',
        'react-native-quick-crypto',
        'react-native-tcp-socket',
        'react-native-udp',
        'react-native-zeroconf',
      ]),
    );
  });
});

describe('iOS', () => {
  test('declares usage descriptions only for the camera and the local network', () => {
    const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('pairing code'),
      NSLocalNetworkUsageDescription: expect.stringContaining('home network'),
    });
  });

  test.each([AGENT_SERVICE_TYPE, 'armrest-probe', 'androidtvremote2', 'airplay'])(
    'declares the Bonjour type %s',
    (serviceType) => {
      expect(ios.infoPlist.NSBonjourServices).toContain(`_${serviceType}._tcp`);
    },
  );

  test.each([
    [{}, {}],
    [{ ARMREST_IOS_MULTICAST: 'false' }, {}],
    [{ ARMREST_IOS_MULTICAST: 'true' }, { [MULTICAST_ENTITLEMENT]: true }],
  ])('derives its entitlements from the build settings %j', (buildSettings, expected) => {
    expect(evaluateConfig(buildSettings).ios.entitlements).toEqual(expected);
  });

  test('declares the scene delegate that iOS 27 requires at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  // Objective-C cannot be compiled on Linux, so this checks only that the patch is applied.
  test.each([
    ['react-native-tcp-socket', 'ios/TcpSockets.m'],
    ['react-native-udp', 'ios/UdpSockets.m'],
  ])("runs the methods of %s on its sockets' delegate queue", (libraryName, filePath) => {
    expect(readLibraryFile(libraryName, filePath)).toMatch(
      /methodQueue \{\s+return dispatch_get_main_queue\(\);/,
    );
  });

  test('starts dark, with light status bar text', () => {
    expect(ios.infoPlist).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    });
  });

  test("declares the large pad's landscape orientations", () => {
    expect(ios.infoPlist).toMatchObject({
      UISupportedInterfaceOrientations: expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    });
  });
});

describe('Android', () => {
  test('requests only the permissions in use', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('opts out of backup and device transfer', () => {
    expect(androidApplication.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test("removes ML Kit's upload backend", () => {
    expect(androidApplication.service).toContainEqual({
      $: {
        'android:name': expect.stringContaining('TransportBackendDiscovery'),
        'tools:node': 'remove',
      },
    });
  });

  test('starts dark', () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'dark',
    });
  });
});
