import {expect} from '@playwright/test';
import type {FakeDeviceState} from '../../dev/fakes/platform/deviceState.ts';
import {decodeReceipt, type DecodedReceipt} from '../../dev/testing/decodeReceipt.ts';
import type {BrowserApp} from './browserApp.ts';

/** Presses a button and returns the entry that it adds to the device's `outputName`. */
export async function captureOutput<Name extends 'printJobs' | 'sharedFiles'>(
  app: BrowserApp,
  buttonName: string,
  outputName: Name,
): Promise<FakeDeviceState[Name][number]> {
  const listOutputs = async (): Promise<FakeDeviceState[Name][number][]> => (await app.getDeviceState())[outputName];
  const previousCount = (await listOutputs()).length;
  await app.getButton(buttonName).click();
  await expect.poll(listOutputs).toHaveLength(previousCount + 1);
  return (await listOutputs())[previousCount];
}

export async function printReceipt(app: BrowserApp, buttonName = 'Print'): Promise<DecodedReceipt> {
  return decodeReceipt((await captureOutput(app, buttonName, 'printJobs')).bytes);
}
