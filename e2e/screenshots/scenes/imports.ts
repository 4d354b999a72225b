import type {BrowserApp} from '../../support/browserApp.ts';
import {createServerCompany} from '../../support/company.ts';
import type {SceneTable} from '../scene.ts';

const VALID_ROWS = [
  'Código;Descripción;Precio;IVA;Familia;Coste',
  '0045120;Cafetera industrial de dos grupos;2.480,75 €;21%;Maquinaria;1.900,00',
  '0045121;Café en grano natural 1 kg;14,90 €;10%;Cafés;9,10',
  '0045122;Azúcar en sobres, caja de 1.000;11,25 €;10%;Complementos;7,40',
];
const INVALID_ROWS = [
  '0045123;Molinillo;1.234;21%;Maquinaria;',
  '0045121;Café molido;6,20;10%;Cafés;',
  '0045125;;3,10;10%;Cafés;',
];

async function openReview(app: BrowserApp, rows: string[]): Promise<void> {
  const base64 = Buffer.from(rows.join('\n')).toString('base64');
  await app.setDeviceState({pickedFile: {fileName: 'Catálogo 2027.csv', mimeType: 'text/csv', base64}});
  await app.openScreen('Import');
  await app.getButton('Choose file: Products').click();
  await app.getText('First rows').waitFor();
}

export const scenes: SceneTable = {
  import: ({app}) => app.openScreen('Import'),
  'import-review': ({app}) => openReview(app, VALID_ROWS),
  'import-errors': ({app}) => openReview(app, [...VALID_ROWS, ...INVALID_ROWS]),
  'import-columns': ({app}) => openReview(app, ['Clave;Descripción;Neto', '0045120;Cafetera;2.480,75']),
  async 'import-result'({server, openApp}) {
    const app = await openApp((await createServerCompany(server, {})).admin);
    await openReview(app, VALID_ROWS);
    await app.getButton('Import 3 rows').click();
    await app.getText('Imported').waitFor();
    return app;
  },
};
