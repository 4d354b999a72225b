import type {Profile} from '@trajin/domain';
import {openDatabase, type AppDatabase} from '../../database/database.ts';
import type {DatabaseService} from '../../platform/types.ts';

/** Each company has its own database file. A file is opened once and stays open across sign-ins. */
export class CompanyDatabases {
  private readonly databaseService: DatabaseService;
  private readonly databasesByCompanyId = new Map<string, AppDatabase>();

  constructor(databaseService: DatabaseService) {
    this.databaseService = databaseService;
  }

  async getDatabase(companyId: string): Promise<AppDatabase> {
    const database =
      this.databasesByCompanyId.get(companyId) ??
      (await openDatabase(await this.databaseService.openConnection(`trajin-${companyId}.sqlite`)));
    this.databasesByCompanyId.set(companyId, database);
    return database;
  }

  /** False if the company's database has no installation, which only a sign-in can register. */
  async canOpenOffline({membership}: Profile): Promise<boolean> {
    if (!membership) {
      return true;
    }
    const database = await this.getDatabase(membership.company.id);
    return (await database.repositories.localState.getValue('registration')) !== null;
  }

  async closeAll(): Promise<void> {
    await Promise.all([...this.databasesByCompanyId.values()].map(database => database.close()));
    this.databasesByCompanyId.clear();
  }
}

/** Stores the company and the user from the profile, so that the app can show them before the first pull. */
export function storeMembership(
  database: AppDatabase,
  {company, user}: NonNullable<Profile['membership']>,
): Promise<void> {
  return database.runTransaction(async repositories => {
    if (!(await repositories.rows.findById('companies', company.id))) {
      await repositories.rows.upsertRows('companies', [company]);
    }
    await repositories.rows.upsertRows('users', [user]);
  });
}
