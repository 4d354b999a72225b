import type {RequestHandler} from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(redirectUris: string[]): RequestHandler {
  // Browsers apply `form-action` to the redirects after a form, and the last one of a sign-in leads to the app.
  const appSources = redirectUris.map(uri => new URL(uri)).map(url => (url.host ? url.origin : url.protocol));
  return helmet({
    // A client that opens the sign-in pages in a window must be able to see that window close.
    crossOriginOpenerPolicy: false,
    // These concern obsolete browsers and plug-ins, or pages with scripts or external links. Every sync would carry them.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'", ...appSources],
      },
    },
  });
}
