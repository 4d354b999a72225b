import {startFakeDolibarr} from './dolibarr/fakeDolibarr.ts';
import type {FakeErp} from './fakeErp.ts';
import {startFakeRestErp} from './fakeRestErp.ts';
import {startFakeOdoo} from './odoo/fakeOdoo.ts';

/** The contract tests run against each of these, which start with TEST_SEED. */
export const CONTRACT_ERPS: {name: string; startErp(): Promise<FakeErp>}[] = [
  {name: 'generic REST', startErp: () => startFakeRestErp()},
  {name: 'Odoo 18 over JSON-RPC', startErp: () => startFakeOdoo(18)},
  {name: 'Odoo 19 over JSON-2', startErp: () => startFakeOdoo(19)},
  {name: 'Dolibarr', startErp: () => startFakeDolibarr()},
];

/** Each ERP twice. With `losesResponses`, each write reaches the ERP, its response is lost, and the export restarts. */
export const EXPORT_CASES = CONTRACT_ERPS.flatMap(erp =>
  [false, true].map(losesResponses => ({...erp, losesResponses})),
);
