import {version} from '../../package.json';
import type {BuildConfig} from './types.ts';

interface BuildEnvironment {
  serverUrl: string | undefined;
  isDebugBuild: boolean;
}

/** Throws if `serverUrl` is missing, or is not https in a release build. */
export function createBuildConfig({serverUrl, isDebugBuild}: BuildEnvironment): BuildConfig {
  const allowedPrefixes = isDebugBuild ? ['https://', 'http://'] : ['https://'];
  if (!serverUrl || !allowedPrefixes.some(prefix => serverUrl.startsWith(prefix))) {
    throw new Error(
      `SERVER_URL must start with ${allowedPrefixes.join(' or ')}, got ${serverUrl}; set it in mobile/.env`,
    );
  }
  return {serverUrl: serverUrl.replace(/\/+$/, ''), appVersion: version};
}
