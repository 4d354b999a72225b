import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';

import plist from 'plist';

import {
  assertContainsAll,
  assertEmpty,
  assertPathsExist,
  findCaptures,
  OAUTH_REDIRECT_SCHEME,
  readText,
  resolvePath,
} from './workspace.ts';

interface InfoPlist {
  [key: string]: unknown;
  BGTaskSchedulerPermittedIdentifiers?: string[];
  CFBundleURLTypes?: {CFBundleURLSchemes: string[]}[];
  UIAppFonts?: string[];
  UIBackgroundModes?: string[];
}

const REQUIRED_RESOURCES = [
  'fonts',
  'Images.xcassets',
  'InfoPlist.strings',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
];
const PURPOSE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Never requested. App Store Connect requires it because react-native-fs links the Photos framework.
  'NSPhotoLibraryUsageDescription',
];

function readInfoPlist(): InfoPlist {
  return plist.parse(readText('ios/Trajin/Info.plist')) as InfoPlist;
}

export function checkXcodeProject(): string {
  const project = readText('ios/Trajin.xcodeproj/project.pbxproj');
  const referencedPaths = [
    ...findCaptures(project, /isa = PBXFileReference;.* path = "?([^";]+)"?; sourceTree = "<group>"/g),
    ...findCaptures(project, /(?:INFOPLIST_FILE|SWIFT_OBJC_BRIDGING_HEADER) = "?([^";]+)/g),
  ];
  // `pod install` generates the target support files.
  const committedPaths = referencedPaths.filter(filePath => !filePath.startsWith('Target Support Files/'));
  const versions = new Set(findCaptures(project, /MARKETING_VERSION = (.+);/g));

  assertPathsExist(committedPaths.map(filePath => resolvePath('ios', filePath)));
  assertContainsAll(findCaptures(project, /\/\* (\S+) in Resources \*\/,/g), REQUIRED_RESOURCES, 'the Resources phase');
  assert.deepEqual(
    [...versions],
    [JSON.parse(readText('package.json')).version],
    'MARKETING_VERSION must equal the version in mobile/package.json',
  );
  return `${committedPaths.length} paths exist, resources, version`;
}

export function checkInfoPlist(): string {
  const infoPlist = readInfoPlist();
  const fontPaths = readdirSync(resolvePath('assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => `fonts/${fileName}`);
  const urlSchemes = infoPlist.CFBundleURLTypes?.flatMap(urlType => urlType.CFBundleURLSchemes);

  assertContainsAll(infoPlist.UIAppFonts, ['MaterialDesignIcons.ttf', ...fontPaths], 'UIAppFonts');
  assertContainsAll(urlSchemes, [OAUTH_REDIRECT_SCHEME], 'CFBundleURLSchemes');
  assertContainsAll(infoPlist.UIBackgroundModes, ['fetch'], 'UIBackgroundModes');
  assertContainsAll(
    infoPlist.BGTaskSchedulerPermittedIdentifiers,
    ['com.transistorsoft.fetch'],
    'BGTaskSchedulerPermittedIdentifiers',
  );
  return 'fonts, OAuth redirect, background fetch';
}

export function checkPurposeTexts(): string {
  const infoPlist = readInfoPlist();
  const missingKeys = PURPOSE_KEYS.filter(key => !infoPlist[key]);
  assertEmpty(missingKeys, 'missing from Info.plist');

  for (const language of ['es', 'en']) {
    const stringsPath = `ios/Trajin/${language}.lproj/InfoPlist.strings`;
    assertContainsAll(findCaptures(readText(stringsPath), /^"(\w+)" = ".+";$/gm), PURPOSE_KEYS, stringsPath);
  }
  return `${PURPOSE_KEYS.length} texts in Spanish and English`;
}
