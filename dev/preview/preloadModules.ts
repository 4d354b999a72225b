const LAZY_MODULES = import.meta.glob([
  './drawPdfPages.ts',
  '../../mobile/src/services/pdf/renderPdf.ts',
  '../../mobile/src/services/receipts/encodeReceipt.ts',
]);

/** A phone has these in its bundle. Loading them early keeps them usable in the browser's own offline mode. */
export async function preloadModules(): Promise<void> {
  await Promise.all([import('xlsx'), ...Object.values(LAZY_MODULES).map(loadModule => loadModule())]);
}
