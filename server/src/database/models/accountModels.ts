import type {AddressMatch, Invitation} from '@trajin/domain';
import type {AdapterPayload} from 'oidc-provider';
import {DataTypes, type Sequelize} from 'sequelize';
import type {RowModel} from './syncStateModels.ts';

const {ARRAY, BOOLEAN, DATE, INTEGER, JSON, TEXT, UUID} = DataTypes;

/** An account exists only once its email address is verified. */
export interface AccountRow {
  id: string;
  email: string;
  name: string;
  passwordHash: string;
  createdAt: Date;
}

/** One sign-in. Deleting it deletes its tokens. */
interface GrantRow {
  id: string;
  accountId: string;
  /** The installations that were registered with its tokens. */
  installationIds: string[];
  payload: AdapterPayload;
}

interface OidcPayloadRow {
  model: string;
  idHash: string;
  grantId: string | null;
  /** For a refresh token, how many refreshes preceded it. */
  rotationCount: number;
  payload: AdapterPayload;
  expiresAt: Date;
  isConsumed: boolean;
}

export interface InvitationRow extends Omit<Invitation, 'expiresAt'> {
  companyId: string;
  expiresAt: Date;
}

interface AddressSearchRow {
  companyId: string;
  query: string;
  matches: AddressMatch[];
  expiresAt: Date;
}

export interface AccountModels {
  accounts: RowModel<AccountRow>;
  grants: RowModel<GrantRow>;
  oidcPayloads: RowModel<OidcPayloadRow>;
  invitations: RowModel<InvitationRow>;
  addressSearches: RowModel<AddressSearchRow>;
}

export function defineAccountModels(sequelize: Sequelize): AccountModels {
  return {
    accounts: sequelize.define('accounts', {
      id: {type: UUID, primaryKey: true},
      email: TEXT,
      name: TEXT,
      passwordHash: TEXT,
      createdAt: DATE,
    }),
    grants: sequelize.define('grants', {
      id: {type: TEXT, primaryKey: true},
      accountId: UUID,
      installationIds: ARRAY(UUID),
      payload: JSON,
    }),
    oidcPayloads: sequelize.define('oidcPayloads', {
      model: {type: TEXT, primaryKey: true},
      idHash: {type: TEXT, primaryKey: true},
      grantId: TEXT,
      rotationCount: INTEGER,
      payload: JSON,
      expiresAt: DATE,
      isConsumed: BOOLEAN,
    }),
    invitations: sequelize.define('invitations', {
      companyId: UUID,
      id: {type: UUID, primaryKey: true},
      email: TEXT,
      role: TEXT,
      vanWarehouseId: UUID,
      expiresAt: DATE,
    }),
    addressSearches: sequelize.define('addressSearches', {
      companyId: {type: UUID, primaryKey: true},
      query: {type: TEXT, primaryKey: true},
      matches: JSON,
      expiresAt: DATE,
    }),
  };
}
