import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {OAUTH_PATHS} from '@trajin/domain';
import react from '@vitejs/plugin-react';
import {
  build,
  createServer,
  preview,
  type Connect,
  type InlineConfig,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';
import {PREVIEW_PATHS} from './paths.ts';

// Libraries ship their browser builds as `.web.*` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const BASE_CONFIG: InlineConfig = {
  configFile: false,
  root: import.meta.dirname,
  logLevel: 'error',
  clearScreen: false,
  define: {global: 'globalThis', __DEV__: 'false'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  optimizeDeps: {
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: {resolve: {extensions: EXTENSIONS}},
  },
  worker: {format: 'es', rolldownOptions: {external: [/opsqlite-web-wasm-asset/]}},
};

interface PreviewOptions {
  port: number;
  serverUrl: string;
}

function createServingConfig({port, serverUrl}: PreviewOptions): InlineConfig {
  function addSignInRedirect({middlewares}: {middlewares: Connect.Server}): void {
    middlewares.use(PREVIEW_PATHS.signIn, (request, response) => {
      const {search} = new URL(request.url ?? '', serverUrl);
      response.writeHead(302, {location: serverUrl + OAUTH_PATHS.authorization + search}).end();
    });
  }
  const listenOptions = {
    port,
    strictPort: true,
    proxy: {
      [PREVIEW_PATHS.server]: {
        target: serverUrl,
        changeOrigin: true,
        rewrite: (path: string) => path.slice(PREVIEW_PATHS.server.length),
      },
    },
  };
  return {
    ...BASE_CONFIG,
    plugins: [
      react(),
      {name: 'sign-in-redirect', configureServer: addSignInRedirect, configurePreviewServer: addSignInRedirect},
    ],
    server: listenOptions,
    preview: listenOptions,
  };
}

/** Serves the sources and reloads the page when they change. */
export async function startLivePreview(options: PreviewOptions): Promise<ViteDevServer> {
  const server = await createServer(createServingConfig(options));
  return server.listen();
}

/** Builds into a new temporary directory and returns it. Unminified, which builds faster and keeps stack traces readable. */
export async function buildPreview(): Promise<string> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'trajin-preview-'));
  await build({
    ...BASE_CONFIG,
    plugins: [react()],
    build: {outDir: outputDirectory, target: 'esnext', minify: false, reportCompressedSize: false},
  });
  return outputDirectory;
}

export function serveBuiltPreview(outputDirectory: string, options: PreviewOptions): Promise<PreviewServer> {
  return preview({...createServingConfig(options), build: {outDir: outputDirectory}});
}
