import {
  installationResponseSchema,
  profileSchema,
  type CompanySetup,
  type InstallationRequest,
  type InstallationResponse,
  type Profile,
} from '@trajin/domain';
import type {ApiClient} from './client.ts';

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.request(profileSchema, {method: 'GET', url: '/me'});
}

export function postCompany(api: ApiClient, setup: CompanySetup): Promise<Profile> {
  return api.request(profileSchema, {method: 'POST', url: '/companies', data: setup});
}

export function postInstallation(api: ApiClient, request: InstallationRequest): Promise<InstallationResponse> {
  return api.request(installationResponseSchema, {method: 'POST', url: '/installations', data: request});
}
