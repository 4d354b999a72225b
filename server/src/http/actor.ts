import type {Role} from '@trajin/domain';
import type {Response} from 'express';

/** The active company member behind a request. */
export interface Actor {
  userId: string;
  companyId: string;
  role: Role;
  /** A registered, unrevoked installation of the company. */
  installationId: string;
}

/** Only for routes mounted behind the middleware that sets `response.locals.actor`. */
export function getActor(response: Response): Actor {
  return response.locals.actor;
}
