import assert from 'node:assert/strict';
import path from 'node:path';

import {XMLParser} from 'fast-xml-parser';

import {
  assertContainsAll,
  assertPathsExist,
  findCaptures,
  OAUTH_REDIRECT_SCHEME,
  readText,
  resolvePath,
} from './workspace.ts';

type Attributes = Record<string, string>;

interface AndroidManifest {
  manifest: {'uses-permission': Attributes[]; application: Attributes};
}

interface DataExtractionRules {
  'data-extraction-rules': Record<string, {exclude: Attributes[]} | undefined>;
}

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const APP_GRADLE_PATH = 'android/app/build.gradle';
const REQUIRED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.CAMERA',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function readXml<Document>(filePath: string): Document {
  const parser = new XMLParser({ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true});
  return parser.parse(readText(filePath));
}

export function checkGradlePaths(): string {
  const referencedPaths = ['android/settings.gradle', APP_GRADLE_PATH].flatMap(scriptPath => {
    const relativePaths = findCaptures(readText(scriptPath), /\b(?:file|includeBuild)\(["'](.+?)["']\)/g);
    return relativePaths.map(relativePath => resolvePath(path.dirname(scriptPath), relativePath));
  });
  assertPathsExist(referencedPaths);
  return `${referencedPaths.length} paths exist`;
}

export function checkAndroidManifest(): string {
  const {manifest} = readXml<AndroidManifest>(MANIFEST_PATH);
  const permissions = manifest['uses-permission'].map(permission => permission.name);
  const redirectSchemes = findCaptures(readText(APP_GRADLE_PATH), /"appAuthRedirectScheme"\] = "(.+)"/g);

  assertContainsAll(permissions, REQUIRED_PERMISSIONS, MANIFEST_PATH);
  assertContainsAll(redirectSchemes, [OAUTH_REDIRECT_SCHEME], 'appAuthRedirectScheme');
  // React Native's Gradle plugin sets this placeholder to true in debug builds only.
  assert.equal(manifest.application.usesCleartextTraffic, '${usesCleartextTraffic}');
  return 'permissions, OAuth redirect, cleartext in debug only';
}

export function checkAndroidBackupRules(): string {
  const {application} = readXml<AndroidManifest>(MANIFEST_PATH).manifest;
  assert.equal(application.allowBackup, 'false', 'allowBackup must be false');
  assert.equal(application.dataExtractionRules, '@xml/data_extraction_rules');

  const rules = readXml<DataExtractionRules>('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    const excludedDomains = rules['data-extraction-rules'][sectionName]?.exclude.map(rule => rule.domain);
    assertContainsAll(excludedDomains, BACKUP_DOMAINS, `the ${sectionName} exclusions`);
  }
  return 'no cloud backup or device transfer';
}
