import {
  companySchema,
  createId,
  DomainError,
  parseInput,
  TERRITORY_TAXES,
  type CompanySetup,
  type InstallationResponse,
  type Profile,
  type Role,
} from '@trajin/domain';
import type {Tokens} from '../../../mobile/src/platform/types.ts';
import {FakeCompanyStore} from './fakeCompanyStore.ts';

export interface FakeAccount {
  id: string;
  name: string;
  email: string;
  tokens: Tokens;
  /** Null until the account has a company. */
  store: FakeCompanyStore | null;
}

function createTokens(): Tokens {
  return {accessToken: createId(), refreshToken: createId()};
}

export class FakeAccounts {
  private readonly accounts: FakeAccount[] = [];

  createAccount(name = 'Ana Prueba'): FakeAccount {
    const account = {
      id: createId(),
      name,
      email: `user${this.accounts.length + 1}@example.com`,
      tokens: createTokens(),
      store: null,
    };
    this.accounts.push(account);
    return account;
  }

  /** Makes the tokens that devices hold invalid. `account.tokens` then signs in again. */
  revokeTokens(account: FakeAccount): void {
    account.tokens = createTokens();
  }

  expireAccessToken(account: FakeAccount): void {
    account.tokens = {...account.tokens, accessToken: createId()};
  }

  authenticate(kind: keyof Tokens, token: string | null): FakeAccount {
    const account = this.accounts.find(({tokens}) => tokens[kind] === token);
    if (!account) {
      throw new DomainError('unauthenticated', `${kind} is unknown`);
    }
    return account;
  }

  getProfile({id, name, email, store}: FakeAccount): Profile {
    const membership = store && {company: store.listRows('companies')[0], user: store.findRow('users', id)!};
    return {account: {id, name, email}, environment: 'test', membership};
  }

  createCompany(creator: FakeAccount, setup: CompanySetup): FakeCompanyStore {
    const store = new FakeCompanyStore();
    const now = new Date().toISOString();
    const {timeZone} = TERRITORY_TAXES[setup.territory];
    const company = {
      ...setup,
      id: createId(),
      updatedAt: now,
      createdAt: now,
      deleted: false,
      phone: null,
      email: null,
      iban: null,
      timeZone,
    };
    store.saveRow('companies', parseInput(companySchema, company));
    store.saveRow('warehouses', {
      id: createId(),
      name: 'Almacén central',
      kind: 'central',
      externalId: null,
      updatedAt: now,
      deleted: false,
    });
    this.addMember(store, creator, 'admin');
    return store;
  }

  addMember(store: FakeCompanyStore, account: FakeAccount, role: Role): void {
    const {id, name, email} = account;
    const vanWarehouseId = createId();
    const updatedAt = new Date().toISOString();
    store.saveRow('warehouses', {
      id: vanWarehouseId,
      name: `Furgoneta de ${name}`,
      kind: 'van',
      externalId: null,
      updatedAt,
      deleted: false,
    });
    store.saveRow('users', {id, name, email, role, vanWarehouseId, active: true});
    account.store = store;
  }

  registerInstallation(store: FakeCompanyStore, id: string): InstallationResponse {
    if (!store.installations.some(installation => installation.id === id)) {
      const number = store.installations.length + 1;
      store.installations.push({
        id,
        number,
        subSeries: store.listRows('companies')[0].seriesPrefix + number,
        environment: 'test',
      });
    }
    return {installation: store.installations.find(installation => installation.id === id)!, epoch: store.epoch};
  }
}
