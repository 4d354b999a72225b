import {
  buildConfig,
  type AccessContext,
  type Company,
  type Installation,
  type Versioned,
  type Warehouse,
} from '@trajin/domain';
import type {Repositories} from '../database/repositories/index.ts';

/** The signed-in user's company, settings and installation, as the device last synced them. */
export interface Workspace extends AccessContext {
  company: Versioned<Company>;
  installation: Installation;
  warehouses: Versioned<Warehouse>[];
  centralWarehouseId: string | null;
  /** Where the user's sales take stock from: the van, or the central warehouse for a user without one. */
  salesWarehouseId: string | null;
}

export async function getWorkspace({rows, localState}: Repositories, userId: string): Promise<Workspace> {
  const [company] = await rows.listAll('companies');
  const user = await rows.getById('users', userId);
  const config = buildConfig(await rows.listAll('configEntries'));
  const warehouses = (await rows.listAll('warehouses')).filter(warehouse => !warehouse.deleted);
  const centralWarehouseId =
    warehouses
      .filter(({kind}) => kind === 'central')
      .map(({id}) => id)
      .sort()[0] ?? null;
  // A session becomes ready only after the installation is registered.
  const {installation} = (await localState.getValue('registration'))!;
  return {
    company,
    user,
    config,
    installation,
    warehouses,
    centralWarehouseId,
    salesWarehouseId: user.vanWarehouseId ?? centralWarehouseId,
  };
}
