import type {Role} from '@trajin/domain';

/** The signed-in account behind a request. It may have no company yet. */
export interface AccountActor {
  accountId: string;
  /** The OAuth grant of the access token: one sign-in on one device. */
  grantId: string;
}

/** The active company member behind a request. */
export interface Actor {
  userId: string;
  companyId: string;
  role: Role;
  /** A registered, unrevoked installation of the company. */
  installationId: string;
}
