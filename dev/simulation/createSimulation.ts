import {createId, isMasterTable, type BusinessTransaction, type Role} from '@trajin/domain';
import {saveConnection} from '../../server/src/erp/connection.ts';
import {runErpSync} from '../../server/src/erp/runErpSync.ts';
import {TEST_SEED} from '../erp/fakeErp.ts';
import {startFakeRestErp, type FakeRestErp} from '../erp/fakeRestErp.ts';
import {addTestMember, createTestCompany} from '../server/testAccounts.ts';
import {addCustomer, addProduct, saveRow} from '../testing/deviceActions.ts';
import type {TestServer} from '../testing/testServer.ts';
import type {CompanyBackup} from './companyBackup.ts';
import {FaultyNetwork} from './faultyNetwork.ts';
import {Random} from './random.ts';
import {SimulatedDevice} from './simulatedDevice.ts';

/** AEAT's error for a recipient that is not in its census. */
export const UNKNOWN_RECIPIENT_CODE = 1239;

export interface SimulationEvent {
  /** The device, or `server`. */
  source: string;
  name: string;
}

/** One company on a shared server, with its devices and outside services. */
export interface Simulation {
  server: TestServer;
  companyId: string;
  random: Random;
  devices: SimulatedDevice[];
  /** Null for a standalone company. */
  erp: FakeRestErp | null;
  /** What this run may erase. With both kinds, the last copy of a sale could disappear. */
  dataLoss: 'reinstalls' | 'serverRestores';
  backup: CompanyBackup | null;
  /** Every transaction that a device has committed, by item ID. The oracle reads nothing else. */
  journal: Map<string, BusinessTransaction>;
  events: SimulationEvent[];
}

export async function createSimulation(server: TestServer, seed: number): Promise<Simulation> {
  const random = new Random(String(seed));
  const kind = random.pickItem(['reinstalls', 'serverRestores', 'erp'] as const);
  const admin = await server.createAccount();
  const companyId = await createTestCompany(server.context, admin, {mode: kind === 'erp' ? 'erp' : 'standalone'});
  const events: SimulationEvent[] = [];

  async function addSeller(): Promise<string> {
    const account = await server.createAccount();
    await addTestMember(server.context, companyId, account);
    return account.id;
  }

  function createDevice(name: string, userId: string, role: Role): SimulatedDevice {
    const network = new FaultyNetwork(new Random(`${seed}/${name}`), fault => events.push({source: name, name: fault}));
    return new SimulatedDevice(server, {name, userId, role, network});
  }

  const sellerIds = [await addSeller(), await addSeller()];
  const devices = [
    createDevice('admin-a', admin.id, 'admin'),
    createDevice('admin-b', admin.id, 'admin'),
    createDevice('seller1-a', sellerIds[0], 'seller'),
    createDevice('seller1-b', sellerIds[0], 'seller'),
    createDevice('seller2', sellerIds[1], 'seller'),
  ];
  const erp = kind === 'erp' ? await startFakeRestErp({...TEST_SEED, invoices: []}) : null;
  const dataLoss = kind === 'erp' ? 'reinstalls' : kind;
  return {server, companyId, random, devices, erp, dataLoss, backup: null, journal: new Map(), events};
}

/** Gives the company a catalog and signs every device in. */
export async function setUpCompany({server, companyId, erp, devices}: Simulation): Promise<void> {
  // These rejections give the users records to amend.
  server.aeat.behavior.errorCodes = {
    'A1-2027-000001': UNKNOWN_RECIPIENT_CODE,
    'A3-2027-000001': UNKNOWN_RECIPIENT_CODE,
  };
  const [adminDevice, ...otherDevices] = devices;
  if (erp) {
    await saveConnection(server.context, companyId, {settings: erp.settings, apiKey: erp.apiKey, isSameErp: false});
    await runErpSync(server.context, companyId);
  }
  await adminDevice.startSession();
  if (!erp) {
    const priceList = await saveRow(adminDevice, 'priceLists', {
      id: createId(),
      name: 'Bares',
      externalId: null,
      deleted: false,
    });
    await addCustomer(adminDevice, {code: 'C1', priceListId: priceList.id});
    await addCustomer(adminDevice, {code: 'C2', appliesSurcharge: true});
    await addProduct(adminDevice, {sku: 'P1', basePrice: '1.005'});
    await addProduct(adminDevice, {sku: 'P2', basePrice: '7.35', vatRate: '10'});
    await addProduct(adminDevice, {sku: 'P3', basePrice: '12', tracksStock: false});
    await adminDevice.syncNow();
  }
  for (const device of otherDevices) {
    await device.startSession();
  }
}

/** Copies the transactions in the device's queue to the journal. Call it before the device can sync them. */
export async function updateJournal({journal}: Simulation, device: SimulatedDevice): Promise<void> {
  const items = await device.storage.selectRows<{id: string; entity: string; payload: string}>(
    "SELECT id, entity, payload FROM syncItems WHERE status = 'pending' ORDER BY position",
  );
  items.filter(item => !isMasterTable(item.entity)).forEach(item => journal.set(item.id, JSON.parse(item.payload)));
}
