import type {DraftLine} from '@trajin/domain';
import {addSalesCatalog, type SalesCatalog} from '../../dev/testing/salesCatalog.ts';
import type {EditorParams} from '../../mobile/src/screens/editor/routes.ts';
import {test as baseTest, expect} from './fixtures.ts';

interface ServerDocument extends Record<string, unknown> {
  id: string;
  lines: DraftLine[];
}

interface EditorFixtures {
  catalog: SalesCatalog;
  /** Syncs the rows of `device` to the app, goes offline and opens the editor, by default on a new invoice. */
  openEditorOffline(params?: EditorParams['DocumentEditor']): Promise<void>;
  /** Presses Confirm, reconnects, and checks that the app and the server both hold `grossTotal`. */
  confirmAndSync(grossTotal: string): Promise<ServerDocument>;
}

export const test = baseTest.extend<EditorFixtures>({
  catalog: async ({device}, provide) => provide(await addSalesCatalog(device)),
  openEditorOffline: ({app, device, catalog}, provide) =>
    provide(async (params = {type: 'invoice', customerId: catalog.customer.id}) => {
      await device.syncNow();
      await app.syncNow();
      await app.goOffline();
      await app.openScreen('DocumentEditor', params);
    }),
  confirmAndSync: ({app, company, queryDatabase}, provide) =>
    provide(async grossTotal => {
      await app.getButton('Confirm').click();
      await expect(app.getButton('Save draft')).toBeHidden();
      await app.goOnline();

      const sql =
        'SELECT to_jsonb(documents) AS document FROM documents WHERE company_id = $1 ORDER BY confirmed_at DESC LIMIT 1';
      const [{document}] = (await queryDatabase(sql, [company.id])) as {document: ServerDocument}[];
      expect(document.gross_total).toBe(Number(grossTotal));
      await expect(app.getText(new RegExp(String(document.number))).first()).toBeVisible();
      await expect(app.getByLabel(`Total: €${grossTotal}`)).toBeVisible();
      return document;
    }),
});

export {expect};
