import type {TestDevice} from './testDevice.ts';

/** Puts the device's copy of the company in ERP mode, after a test has arranged rows that only an ERP could create. */
export async function switchToErpMode(device: TestDevice): Promise<void> {
  const {company} = await device.getWorkspace();
  device.setConnected(false);
  await device.repositories.rows.upsertRows('companies', [{...company, mode: 'erp'}]);
}
