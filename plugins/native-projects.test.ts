import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { LOCAL_ONLY } from '@/dev/server/environment';

const FILES = {
  projectGradle: 'android/build.gradle',
  appGradle: 'android/app/build.gradle',
  manifest: 'android/app/src/main/AndroidManifest.xml',
  podfile: 'ios/Podfile',
  appDelegate: 'ios/Highground/AppDelegate.swift',
  infoPlist: 'ios/Highground/Info.plist',
};

/** The project files that Expo writes from the app's config. No SDK is involved. */
function prebuild(env, times = 1) {
  mkdirSync('.local', { recursive: true });
  const cwd = path.resolve(mkdtempSync('.local/prebuild-'));
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
      cpSync(name, path.join(cwd, name), { recursive: true });
    for (let run = 0; run < times; run++) {
      execFileSync('npx', ['expo', 'prebuild', '--no-install', '--no-clean', cwd], {
        stdio: 'pipe',
        env: { ...process.env, ...LOCAL_ONLY, CI: '1', ...env },
      });
    }
    return Object.fromEntries(
      Object.entries(FILES).map(([name, file]) => [name, readFileSync(path.join(cwd, file), 'utf8')]),
    );
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

describe('without the Google services files', () => {
  let files;
  beforeAll(() => {
    files = prebuild({ GOOGLE_SERVICES_JSON: '', GOOGLE_SERVICES_PLIST: '' });
  });

  test('nothing of Crashlytics is added', () => {
    expect(JSON.stringify(files)).not.toMatch(/firebase|crashlytics/i);
  });

  test('the app asks only for what it uses', () => {
    const asked = files.manifest
      .match(/<uses-permission [^>]*>/g)
      .filter((tag) => !tag.includes('tools:node="remove"'));
    // Before Android 10, the camera needs to write to storage.
    expect(asked.map((tag) => /permission\.(\w+)/.exec(tag)[1]).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(files.manifest).toContain('android:allowBackup="false"');
    // The development client's local network text is stripped from release builds by its own build phase.
    expect(files.infoPlist.match(/(?<=NS)\w+(?=UsageDescription)/g).sort()).toEqual([
      'Camera',
      'LocalNetwork',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
  });
});

test('with the Google services files, both projects get Crashlytics once, however often they are generated', () => {
  const fixtures = path.resolve('test/fixtures');
  const files = prebuild(
    {
      GOOGLE_SERVICES_JSON: `${fixtures}/services.json`,
      GOOGLE_SERVICES_PLIST: `${fixtures}/services.plist`,
    },
    2,
  );
  const expected = [
    ['projectGradle', 'firebase-crashlytics-gradle'],
    ['appGradle', 'com.google.gms.google-services'],
    ['appGradle', 'apply plugin: "com.google.firebase.crashlytics"'],
    ['appGradle', 'com.google.firebase:firebase-crashlytics'],
    ['podfile', "pod 'FirebaseCrashlytics'"],
    ['appDelegate', 'import FirebaseCore'],
    ['appDelegate', 'if let options = FirebaseOptions.defaultOptions()'],
  ];
  for (const [file, text] of expected) expect([text, files[file].split(text).length - 1]).toEqual([text, 1]);
});
