import {spawnSync} from 'node:child_process';
import path from 'node:path';
import plist from 'plist';
import {FONTS} from '@constants/theme';
import app from '../../app.json';
import {version} from '../../package.json';
import {
  attributesOf,
  exists,
  filesIn,
  readPng,
  readText,
  readXml,
} from './support/projectFiles';
import {
  CONFIGURATIONS,
  filesOfPhase,
  hasObject,
  scriptOfPhase,
} from './support/xcodeProject';

const APP = 'ios/Goodthru';
const ASSETS = `${APP}/Images.xcassets`;

const info = plist.parse(readText(`${APP}/Info.plist`));
const imagesOf = (set: string) =>
  JSON.parse(readText(`${ASSETS}/${set}/Contents.json`)).images;

describe('the Xcode project', () => {
  it('compiles every Swift file, and no file that is missing', () => {
    expect(filesOfPhase('Sources').sort()).toEqual(
      filesIn(APP)
        .filter(file => file.endsWith('.swift'))
        .sort(),
    );
  });

  it('bundles the launch screen, pictures and privacy manifest, and no file that is missing', () => {
    const resources = filesOfPhase('Resources');

    expect(resources).toEqual(
      expect.arrayContaining([
        `${APP}/${info.UILaunchStoryboardName}.storyboard`,
        ASSETS,
        `${APP}/PrivacyInfo.xcprivacy`,
      ]),
    );
    expect(resources.filter(file => !exists(file))).toEqual([]);
  });

  it.each(CONFIGURATIONS)(
    "has Goodthru's id and version in %s, and takes its team from the environment",
    (_, settings) => {
      expect(settings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'app.goodthru',
        MARKETING_VERSION: version,
        DEVELOPMENT_TEAM: '$(GOODTHRU_APPLE_TEAM)',
        INFOPLIST_FILE: 'Goodthru/Info.plist',
      });
    },
  );

  it('has every target that its scheme names', () => {
    const scheme = readXml(
      'ios/Goodthru.xcodeproj/xcshareddata/xcschemes/Goodthru.xcscheme',
    );

    expect(
      attributesOf(scheme, 'BuildableReference').filter(
        ({BlueprintIdentifier}) => !hasObject(BlueprintIdentifier),
      ),
    ).toEqual([]);
  });

  it('refuses to archive another entry than index.js', () => {
    const {status, stderr} = spawnSync(
      '/bin/sh',
      ['-c', scriptOfPhase('Bundle React Native code and images')],
      {
        env: {ACTION: 'install', ENTRY_FILE: 'dev/native/index.js'},
        encoding: 'utf8',
      },
    );

    expect(status).toBe(1);
    expect(stderr).toContain('Unset ENTRY_FILE');
  });
});

describe('Info.plist', () => {
  it('names a scene delegate that starts the registered app', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const delegate = scene.UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );

    expect(readText(`${APP}/${delegate}.swift`)).toContain(
      `withModuleName: "${app.name}"`,
    );
    expect(info.CFBundleDisplayName).toBe(app.displayName);
  });

  it("registers the theme's fonts and the icon font, all of which are bundled", () => {
    const bundled = [
      ...filesOfPhase('Resources'),
      ...filesIn(
        'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      ),
    ];

    expect(info.UIAppFonts).toEqual(
      [...Object.values(FONTS), 'MaterialDesignIcons'].map(
        font => `${font}.ttf`,
      ),
    );
    expect(bundled.map(file => path.basename(file))).toEqual(
      expect.arrayContaining(info.UIAppFonts),
    );
  });

  it('gives a purpose for saving a card and for uploads to a site, and for nothing else', () => {
    const purposes = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const sentence = expect.stringMatching(/\w+\.$/);

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: sentence,
      NSMicrophoneUsageDescription: sentence,
      NSPhotoLibraryAddUsageDescription: sentence,
      NSPhotoLibraryUsageDescription: sentence,
    });
  });

  it('keeps tickets out of iCloud backup, and allows plain http only to the local network', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

it('declares no tracking, no collected data, and a reason for each listed API in use', () => {
  const manifest = plist.parse(readText(`${APP}/PrivacyInfo.xcprivacy`));
  const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(
    api => api.NSPrivacyAccessedAPITypeReasons,
  );

  expect(manifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
  expect(reasons).toEqual(['C617.1', 'CA92.1', '35F9.1']);
  expect(readText('ios/Podfile')).toMatch(/^\$RNFANoPrivacyAPI = true$/m);
});

it.each(imagesOf('AppIcon.appiconset'))(
  'has an opaque $size icon at $scale',
  ({filename, size, scale}) => {
    const side = parseFloat(size) * parseFloat(scale);

    expect(readPng(`${ASSETS}/AppIcon.appiconset/${filename}`)).toEqual({
      width: side,
      height: side,
      isOpaque: true,
    });
  },
);

it("has the launch screen's picture at the size it is laid out for", () => {
  const [{name, width}] = attributesOf(
    readXml(`${APP}/LaunchScreen.storyboard`),
    'image',
  );
  const widths = imagesOf(`${name}.imageset`).map(
    ({filename}) => readPng(`${ASSETS}/${name}.imageset/${filename}`).width,
  );

  expect(widths).toEqual([width * 2, width * 3]);
});
