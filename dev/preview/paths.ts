/** Paths on the preview's origin. */
export const PREVIEW_PATHS = {
  /** Proxied to the server, which sends no CORS headers. */
  server: '/server',
  /** Redirects to the server's authorization endpoint, whose pages need their own origin. */
  signIn: '/sign-in',
  callback: '/callback.html',
};
