// `expo prebuild --no-install` only writes the native projects' text files. Nothing is compiled.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

async function prebuild(extraFiles = {}) {
  const copy = await mkdtemp(join(tmpdir(), 'prebuild-'));
  onTestFinished(() => rm(copy, { recursive: true }));
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    await cp(name, join(copy, name), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(copy, 'node_modules'));
  for (const [name, text] of Object.entries(extraFiles)) await writeFile(join(copy, name), text);

  await promisify(execFile)(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    { cwd: copy, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const read = (path) => readFile(join(copy, path), 'utf8');
  return {
    manifest: await read('android/app/src/main/AndroidManifest.xml'),
    infoPlist: await read('ios/OnlineKidsTherapy/Info.plist'),
    entitlements: await read('ios/OnlineKidsTherapy/OnlineKidsTherapy.entitlements'),
    appDelegate: await read('ios/OnlineKidsTherapy/AppDelegate.swift'),
  };
}

test('with no Firebase files, the native projects ask for what calls and files need and keep no backup', async () => {
  const { manifest, infoPlist, appDelegate } = await prebuild();

  for (const name of ['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'POST_NOTIFICATIONS']) {
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
  }
  expect(manifest).toMatch(/permission\.AD_ID" tools:node="remove"/);
  expect(manifest).not.toMatch(/LOCATION/);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(infoPlist).toMatch(/NSCameraUsageDescription<\/key>\s*<string>The camera/);
  expect(infoPlist).toMatch(/NSMicrophoneUsageDescription<\/key>\s*<string>The microphone/);
  expect(infoPlist).toMatch(/NSPhotoLibraryUsageDescription<\/key>\s*<string>Your library/);
  expect(manifest).not.toMatch(/READ_MEDIA/);
  expect(appDelegate).not.toContain('Firebase');
});

test('with Firebase files, push is on and analytics stay off', async () => {
  const { entitlements, appDelegate } = await prebuild({
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
  });

  expect(entitlements).toContain('aps-environment');
  expect(appDelegate).toContain('FirebaseApp.configure()');
  // The native build, not prebuild, copies these into the manifest and Info.plist.
  expect(JSON.parse(await readFile('firebase.json', 'utf8'))['react-native']).toMatchObject({
    analytics_collection_deactivated: true,
    app_data_collection_default_enabled: false,
    messaging_auto_init_enabled: false,
  });
});
