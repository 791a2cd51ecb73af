import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { brandColors } from '../src/theme';
import { getColors } from '../src/theme/colors';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const CONFIG_INPUTS = ['app.config.js', 'assets', 'package.json', 'plugins'];

let copyDirectory;

const runExpo = (args, env) =>
  execFileSync('npx', ['expo', ...args], {
    cwd: copyDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', ...env },
    stdio: 'pipe',
  });

const introspectConfig = (env) =>
  JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], env));

const readGeneratedFile = (filePath) => fs.readFileSync(path.join(copyDirectory, filePath), 'utf8');

const findMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

beforeAll(() => {
  copyDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'fantail-prebuild-'));
  for (const name of CONFIG_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
});

afterAll(() => fs.rmSync(copyDirectory, { recursive: true }));

describe('the resolved configuration', () => {
  let config;

  beforeAll(() => {
    config = introspectConfig();
  });

  it('leaves no permission with a library’s default reason', () => {
    expect(JSON.stringify(config.ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  it('declares no iOS background mode', () => {
    expect(config.ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('uses the theme’s brand colour', () => {
    expect(config.primaryColor).toBe(brandColors.gradient[0]);
  });

  it('gives the development variant its own name and identifiers', () => {
    const developmentConfig = introspectConfig({ APP_VARIANT: 'development' });

    expect(developmentConfig).toMatchObject({
      name: 'Fantail Dev',
      ios: { bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
      android: { package: `${config.android.package}.dev` },
    });
  });
});

describe('the generated native projects', () => {
  const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

  beforeAll(() => {
    runExpo(['prebuild', '--no-install']);
  });

  it('request only the iOS permissions in use', () => {
    const infoPlist = readGeneratedFile('ios/Fantail/Info.plist');

    expect(findMatches(infoPlist, /<key>NS(\w+)UsageDescription</g)).toEqual([
      'Calendars',
      'CalendarsWriteOnlyAccess',
      'Camera',
      // expo-dev-client adds this one, and its build phase removes it from a release.
      'LocalNetwork',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
  });

  it('request only the Android permissions in use', () => {
    const manifest = readGeneratedFile(MANIFEST_PATH).replace(/<[^>]+tools:node="remove"\/>/g, '');

    expect(findMatches(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disable Android backup', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it('open fantail:// links', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain('<data android:scheme="fantail"/>');
    expect(readGeneratedFile('ios/Fantail/Info.plist')).toContain('<string>fantail</string>');
  });

  it('tint Android’s dark dialogs with the theme’s accent', () => {
    const nightColors = readGeneratedFile('android/app/src/main/res/values-night/colors.xml');

    expect(nightColors).toContain(`"colorPrimary">${getColors('dark', null).accent}<`);
  });

  it('list a Maven repository that holds notifee’s core library', () => {
    const gradleProperties = readGeneratedFile('android/gradle.properties');

    const [{ url }] = JSON.parse(gradleProperties.match(/android\.extraMavenRepos=(.+)/)[1]);

    expect(fs.readdirSync(path.join(url, 'app/notifee/core'))).toContain('maven-metadata.xml');
  });

  it('include the notification icon', () => {
    const drawableDirectory = path.join(copyDirectory, 'android/app/src/main/res/drawable-xxxhdpi');

    expect(fs.readdirSync(drawableDirectory)).toContain('ic_notification.png');
  });
});
