import {
  type ConfigPlugin,
  withAppBuildGradle,
  withAppDelegate,
  withPlugins,
  withPodfile,
  withProjectBuildGradle,
} from 'expo/config-plugins';

const GRADLE_PLUGIN = 'com.google.firebase:firebase-crashlytics-gradle:3.0.8';
const FIREBASE_BOM = 'com.google.firebase:firebase-bom:35.0.2';

/** Firebase's Swift pods can import these from static libraries only as modules. */
const PODS = [
  'FirebaseCrashlytics',
  'FirebaseCore',
  'FirebaseCoreExtension',
  'FirebaseInstallations',
  'GoogleDataTransport',
  'GoogleUtilities',
  'nanopb',
];

type Source = { modResults: { contents: string } };

/** A mod that adds lines after the first that matches, once. A build without crash reports beats no build. */
function addingAfter(anchor: RegExp, lines: string[]): <Config extends Source>(config: Config) => Config {
  return (config) => {
    const { contents } = config.modResults;
    const addition = lines.join('\n');
    if (!anchor.test(contents)) console.warn(`Crashlytics is not fully set up: found no ${anchor.source}`);
    else if (!contents.includes(addition))
      config.modResults.contents = contents.replace(anchor, (found) => `${found}\n${addition}`);
    return config;
  };
}

const withAndroid: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withProjectBuildGradle, addingAfter(/dependencies \{/, [`    classpath('${GRADLE_PLUGIN}')`])],
    [
      withAppBuildGradle,
      addingAfter(/apply plugin: "com.android.application"/, [
        'apply plugin: "com.google.firebase.crashlytics"',
      ]),
    ],
    [
      withAppBuildGradle,
      addingAfter(/^dependencies \{/m, [
        `    implementation(platform("${FIREBASE_BOM}"))`,
        '    implementation("com.google.firebase:firebase-crashlytics")',
      ]),
    ],
  ]);

const withIos: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      withPodfile,
      addingAfter(
        /use_expo_modules!/,
        PODS.map((pod) => `  pod '${pod}', :modular_headers => true`),
      ),
    ],
    [withAppDelegate, addingAfter(/^import React$/m, ['import FirebaseCore'])],
    // Plain `configure()` ends the app when its settings cannot be read.
    [
      withAppDelegate,
      addingAfter(/didFinishLaunchingWithOptions[^{]*\{/, [
        '    if let options = FirebaseOptions.defaultOptions() { FirebaseApp.configure(options: options) }',
      ]),
    ],
  ]);

/** Adds native crash reports to each platform whose Google services file is configured. */
const withCrashlytics: ConfigPlugin = (config) =>
  withPlugins(config, [
    ...(config.android?.googleServicesFile ? [withAndroid] : []),
    ...(config.ios?.googleServicesFile ? [withIos] : []),
  ]);

export default withCrashlytics;
