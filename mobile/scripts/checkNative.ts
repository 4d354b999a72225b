// Checks everything about the Android and iOS apps that can be checked without their SDKs.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {checkAndroidBackupRules, checkAndroidManifest, checkGradlePaths} from './nativeChecks/androidProject.ts';
import {checkInfoPlist, checkPurposeTexts, checkXcodeProject} from './nativeChecks/iosProject.ts';
import {checkAutolinking, checkCodegen, checkSqliteOptions} from './nativeChecks/nativeLibraries.ts';
import {checkReleaseBundle} from './nativeChecks/releaseBundle.ts';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'trajin-check-native-'));

// A check returns a summary, or throws.
const CHECKS: Record<string, () => string> = {
  'Gradle paths': checkGradlePaths,
  'Android manifest': checkAndroidManifest,
  'Android backup rules': checkAndroidBackupRules,
  'Xcode project': checkXcodeProject,
  'Info.plist': checkInfoPlist,
  'iOS purpose texts': checkPurposeTexts,
  'SQLite options': checkSqliteOptions,
  Autolinking: checkAutolinking,
  'Android codegen': () => checkCodegen('android', outputDirectory),
  'iOS codegen': () => checkCodegen('ios', outputDirectory),
  'Android release bundle': () => checkReleaseBundle('android', outputDirectory),
  'iOS release bundle': () => checkReleaseBundle('ios', outputDirectory),
};

for (const [checkName, runCheck] of Object.entries(CHECKS)) {
  try {
    console.log(`PASS ${checkName}: ${runCheck()}`);
  } catch (error) {
    console.error(`FAIL ${checkName}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, {recursive: true});
