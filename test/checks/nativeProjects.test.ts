import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

const readText = path => readFileSync(path, 'utf8');
const runAutolinking = command =>
  JSON.parse(
    execSync(`npx expo-modules-autolinking ${command} --json`).toString(),
  );

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = readText('ios/Worksprig/Info.plist');
const fontFiles = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);
const nativeLibraries = Object.keys(
  JSON.parse(readText('package.json')).dependencies,
).filter(
  name =>
    readdirSync(`node_modules/${name}`).some(file =>
      file.endsWith('.podspec'),
    ) && name !== 'react-native',
);

describe.each([
  {
    platform: 'android',
    expoPlatform: 'android',
    firebaseFile: 'android/app/google-services.json',
  },
  {
    platform: 'ios',
    expoPlatform: 'apple',
    firebaseFile: 'ios/GoogleService-Info.plist',
  },
])('autolinking for $platform', ({ platform, expoPlatform, firebaseFile }) => {
  test('links every native library, and Firebase only when it is configured', () => {
    const expectedLibraries = nativeLibraries.filter(
      name => existsSync(firebaseFile) || !name.includes('firebase'),
    );

    const { dependencies } = runAutolinking(
      `react-native-config --platform ${platform}`,
    );

    expect(Object.keys(dependencies).sort()).toEqual(expectedLibraries.sort());
  });

  test('links expo-keep-awake as an Expo module', () => {
    const { modules } = runAutolinking(`resolve --platform ${expoPlatform}`);

    expect(modules.map(({ packageName }) => packageName)).toContain(
      'expo-keep-awake',
    );
  });
});

test('iOS registers every bundled font and the icon font', () => {
  const registeredFonts = infoPlist.match(/[^>]+\.ttf/g);

  expect(registeredFonts.sort()).toEqual(
    [
      'MaterialDesignIcons.ttf',
      ...fontFiles.map(name => `fonts/${name}`),
    ].sort(),
  );
});

test('both projects bundle the font directory', () => {
  expect(readText('android/app/build.gradle')).toContain(
    'assets.srcDir "../../src/assets"',
  );
  expect(readText('ios/Worksprig.xcodeproj/project.pbxproj')).toContain(
    'path = ../src/assets/fonts;',
  );
});

test('both projects declare the link scheme', () => {
  expect(manifest).toContain('android:scheme="worksprig"');
  expect(infoPlist).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>worksprig</,
  );
});

test('Android requests only the network and notification permissions itself', () => {
  expect(manifest.match(/(?<=permission\.)\w+(?=" \/>)/g)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
});

test('Android removes every storage permission that a library merges in', () => {
  const libraryManifests = nativeLibraries
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readText);
  const storagePermissions = libraryManifests
    .join()
    .match(/(?<=permission\.)\w*(STORAGE|MEDIA)\w*/g);

  expect(manifest.match(/\w+(?=" tools:node="remove")/g)).toEqual(
    expect.arrayContaining(storagePermissions),
  );
});

test('iOS explains photo access and asks for nothing else', () => {
  expect(
    infoPlist.match(/NS\w+UsageDescription(?=<\/key>\s*<string>\w)/g),
  ).toEqual(infoPlist.match(/NS\w+UsageDescription/g));
  expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
