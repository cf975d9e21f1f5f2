// Fails unless the phone builds declare exactly the permissions that docs/privacy.md explains.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo.mjs';

const EXPECTED_DECLARATIONS = {
  androidPermissions: [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  iosBackgroundModes: [],
  iosEntitlements: ['com.apple.developer.usernotifications.time-sensitive'],
  iosUsageDescriptions: [
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
};

function listAndroidLibraryDirectories() {
  const runAutolinking = command =>
    JSON.parse(runExpo('autolinking', [command, '--platform', 'android', '--json']));
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const reactNativeProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects].map(project => project.sourceDir);
}

/** Gradle merges these into the app's manifest, so the resolved config does not show them. */
function listAndroidLibraryPermissions() {
  return listAndroidLibraryDirectories()
    .map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(manifestPath => readFileSync(manifestPath, 'utf8'))
    .flatMap(xml => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(match => match[1]);
}

function listAndroidPermissions(manifest) {
  const permissions = new Set(listAndroidLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions];
}

const config = JSON.parse(runExpo('cli', ['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;

assert.deepEqual(
  {
    androidPermissions: listAndroidPermissions(android.manifest.manifest).sort(),
    iosBackgroundModes: ios.infoPlist.UIBackgroundModes ?? [],
    iosEntitlements: Object.keys(ios.entitlements).sort(),
    iosUsageDescriptions: Object.keys(ios.infoPlist)
      .filter(key => key.endsWith('UsageDescription'))
      .sort(),
  },
  EXPECTED_DECLARATIONS,
);
console.log('Permissions and entitlements match the expected lists.');
