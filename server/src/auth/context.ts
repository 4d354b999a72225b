import type {ServerContext} from '../dependencies.ts';
import type {Mailer} from '../mail/mailer.ts';

export interface AuthContext extends ServerContext {
  /** The origin at which devices reach the server, and the OIDC issuer. */
  publicUrl: string;
  /** Where a sign-in may return with its authorization code. */
  redirectUris: string[];
  trustedProxyCount: number;
  mailer: Mailer;
}
