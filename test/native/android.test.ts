import {FONTS, LIME, NAVY} from '@constants/theme';
import mark from '@data/mark.json';
import app from '../../app.json';
import {dependencies} from '../../package.json';
import {MAIN, RESOURCE_FILES, resourceExists} from './support/androidProject';
import {attributesOf, exists, readText, readXml} from './support/projectFiles';

const MANIFEST = `${MAIN}/AndroidManifest.xml`;

// From the manifest in notifee's repository. Its npm package holds that part only compiled.
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const manifest = readXml(MANIFEST);
const [application] = attributesOf(manifest, 'application');
const gradle = readText('android/app/build.gradle');

const permissionsIn = (file: string, mergeRule?: 'remove') =>
  attributesOf(readXml(file), 'uses-permission')
    .filter(permission => permission['tools:node'] === mergeRule)
    .map(permission =>
      permission['android:name'].replace('android.permission.', ''),
    );

const valueOf = (type: string, name: string) =>
  [
    ...readXml(`${MAIN}/res/values/${type}s.xml`).getElementsByTagName(type),
  ].find(value => value.getAttribute('name') === name).textContent;

it("keeps only the permissions for reminders and sites once the libraries' are merged in", () => {
  const libraryManifests = Object.keys(dependencies)
    .flatMap(library =>
      ['AndroidManifest', 'AndroidManifestNew'].map(
        name => `node_modules/${library}/android/src/main/${name}.xml`,
      ),
    )
    .filter(exists);
  const merged = new Set([
    ...NOTIFEE_CORE_PERMISSIONS,
    ...[MANIFEST, ...libraryManifests].flatMap(file => permissionsIn(file)),
  ]);
  permissionsIn(MANIFEST, 'remove').forEach(permission =>
    merged.delete(permission),
  );

  expect([...merged].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('sends nothing to cloud backup, and lets tickets move from phone to phone', () => {
  const rules = readXml(
    `${MAIN}/res/${application['android:dataExtractionRules'].slice(1)}.xml`,
  );
  const [cloud] = rules.getElementsByTagName('cloud-backup');
  const [transfer] = rules.getElementsByTagName('device-transfer');

  expect(application['android:allowBackup']).toBe('false');
  expect(attributesOf(cloud, 'include')).toEqual([]);
  expect(attributesOf(cloud, 'exclude')).toEqual(
    expect.arrayContaining(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    ),
  );
  expect(attributesOf(transfer, 'include')).toEqual([
    {domain: 'database', path: '.'},
  ]);
  expect(attributesOf(transfer, 'exclude')).toEqual([]);
});

it("leaves cleartext traffic to React Native's plugin, which turns it off in a release", () => {
  expect(application['android:usesCleartextTraffic']).toMatch(
    /^\$\{usesCleartextTraffic}$/,
  );
  expect(application).not.toHaveProperty(['android:networkSecurityConfig']);
  expect(gradle).not.toContain('usesCleartextTraffic');
});

it('names classes that exist, and starts the registered app', () => {
  const sourceOf = component =>
    readText(
      `${MAIN}/java/app/goodthru/${component['android:name'].slice(1)}.kt`,
    );
  const [activity] = attributesOf(manifest, 'activity');

  expect(sourceOf(application)).toContain(
    'jsMainModulePath = BuildConfig.ENTRY_MODULE',
  );
  expect(sourceOf(activity)).toContain(
    `getMainComponentName(): String = "${app.name}"`,
  );
  expect(sourceOf(activity)).toContain(
    'fragmentFactory = RNScreensFragmentFactory()',
  );
  expect(valueOf('string', 'app_name')).toBe(app.displayName);
  expect(gradle).toContain('applicationId "app.goodthru"');
});

it.each([MANIFEST, ...RESOURCE_FILES.filter(file => file.endsWith('.xml'))])(
  'finds every resource that %s names',
  file => {
    const xml = readXml(file);
    const values = [
      ...attributesOf(xml, '*').flatMap(Object.values),
      ...[...xml.getElementsByTagName('*')].map(element => element.textContent),
    ];
    // Names that start with abc_ are AppCompat's.
    const references = values.filter(value =>
      /^@\w+\/(?!abc_)\w+$/.test(value),
    );

    expect(references.filter(reference => !resourceExists(reference))).toEqual(
      [],
    );
  },
);

it("draws its icons from the mark, in the theme's colours", () => {
  const launcher = readXml(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);
  const shapeOf = name =>
    attributesOf(readXml(`${MAIN}/res/drawable/${name}.xml`), 'path')[0][
      'android:pathData'
    ];

  expect(attributesOf(launcher, 'monochrome')).toHaveLength(1);
  expect(shapeOf('ic_launcher_foreground')).toContain(mark.ticket);
  expect(shapeOf('ic_notification')).toContain(mark.ticket);
  expect([valueOf('color', 'navy'), valueOf('color', 'lime')]).toEqual([
    NAVY,
    LIME,
  ]);
});

it.each(Object.values(FONTS))(
  'ships %s where React Native looks for it',
  font => {
    const [, assets] = /assets\.srcDirs \+= "(.+)"/.exec(gradle);

    expect(exists(`android/app/${assets}/fonts/${font}.ttf`)).toBe(true);
  },
);

it('never signs a release with the debug key', () => {
  const [, release] = /\brelease \{([^}]*)}/.exec(gradle);

  expect(release).toContain('signingConfigs.findByName("upload")');
  expect(release).not.toContain('debug');
});
