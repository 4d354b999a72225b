import {
  createId,
  getCancellationId,
  LIMITS,
  listTransactionRows,
  splitIntoChunks,
  type Alert,
  type BusinessTransaction,
  type CompanySetup,
  type DocumentContent,
  type DraftLine,
  type InvoiceRecord,
  type IssueContext,
  type SalesDocument,
  type StoredInvoiceRecord,
  type SubmissionStatus,
  type SubmitStatus,
  type SyncEntity,
  type SyncItem,
} from '@trajin/domain';
import {runCompanyTransaction, type CompanyScope} from '../../server/src/database/companyScope.ts';
import {findRows, saveRows} from '../../server/src/database/syncedRows.ts';
import {pushItems} from '../../server/src/sync/push/pushItems.ts';
import type {VerifactuContext} from '../../server/src/verifactu/context.ts';
import {getSubmissionStatus} from '../../server/src/verifactu/submission/submissionStatus.ts';
import {submitCompanyRecords} from '../../server/src/verifactu/submission/submitCompanyRecords.ts';
import {
  buildContent,
  buildCustomer,
  buildDocument,
  buildInvoiceRecord,
  buildLine,
  buildProduct,
  TEST_IDS,
} from '../testing/builders.ts';
import type {TestMember, TestServer} from '../testing/testServer.ts';

interface IssuedInvoice {
  document: SalesDocument;
  record: InvoiceRecord;
}

/** One installation that issues invoices and pushes them to a test server, without the app's database. */
export class TestIssuer {
  readonly member: TestMember;
  readonly scope: CompanyScope;
  /** What `submitRecords` and `getStatus` run with. A test can replace parts of it. */
  context: VerifactuContext;
  chainHead: InvoiceRecord | null = null;
  private readonly server: TestServer;
  private lastSequence = 0;
  private lastItemSequence = 0;

  constructor(server: TestServer, member: TestMember) {
    this.server = server;
    this.member = member;
    this.context = {...server.context, aeat: {...server.context.aeat}};
    this.scope = {database: server.context.database, companyId: member.companyId};
  }

  /** By default a full invoice of 12.10. It is not pushed. */
  issueInvoice(content: Partial<DocumentContent> = {}, context: Partial<IssueContext> = {}): IssuedInvoice {
    const {company, installation, user} = this.member;
    const now = this.server.clock.getCurrentTime();
    this.lastSequence += 1;
    const defaults = {
      company,
      installation,
      userId: user.id,
      warehouseId: user.vanWarehouseId,
      sequence: this.lastSequence,
      now,
    };
    const document = buildDocument(buildContent('invoice', content), {...defaults, ...context});
    this.chainHead = buildInvoiceRecord(document, {previousRecord: this.chainHead, now: context.now ?? now});
    return {document, record: this.chainHead};
  }

  issueLines(...lines: Partial<DraftLine>[]): IssuedInvoice {
    return this.issueInvoice({lines: lines.map(line => buildLine(line))});
  }

  /** The cancellation is not pushed. */
  cancelInvoice({document}: IssuedInvoice): BusinessTransaction {
    const {installation, user} = this.member;
    const now = this.server.clock.getCurrentTime();
    this.chainHead = buildInvoiceRecord(
      document,
      {previousRecord: this.chainHead, installationId: installation.id, now},
      {kind: 'cancellation'},
    );
    const cancellation = {
      id: getCancellationId(document.id),
      documentId: document.id,
      userId: user.id,
      at: now.toISOString(),
      date: document.date,
      note: null,
    };
    return {cancellation, record: this.chainHead};
  }

  async pushInvoices(invoiceCount: number): Promise<IssuedInvoice[]> {
    const invoices = Array.from({length: invoiceCount}, () => this.issueInvoice());
    await this.pushTransactions(invoices);
    return invoices;
  }

  async pushTransactions(transactions: BusinessTransaction[]): Promise<void> {
    const {actor, epoch} = this.member;
    for (const items of splitIntoChunks(
      transactions.map(payload => this.createItem(payload)),
      LIMITS.itemsPerBatch,
    )) {
      const {results} = await pushItems(this.server.context, actor, {epoch, items});
      const failure = results.find(result => result.status !== 'sent');
      if (failure) {
        throw new Error(`The push failed: ${failure.error}`);
      }
    }
  }

  submitRecords(): Promise<Date | null> {
    return submitCompanyRecords(this.context, this.member.companyId);
  }

  getStatus(): Promise<SubmissionStatus> {
    return getSubmissionStatus(this.context, this.member.companyId);
  }

  /** Returns the company's records in order of creation. */
  listRecords(): Promise<StoredInvoiceRecord[]> {
    return findRows(this.scope, 'invoiceRecords', {}, {order: ['id']});
  }

  async listStatuses(): Promise<SubmitStatus[]> {
    return (await this.listRecords()).map(record => record.submitStatus);
  }

  listOpenAlerts(): Promise<Alert[]> {
    return findRows(this.scope, 'alerts', {resolvedAt: null});
  }

  private createItem(payload: BusinessTransaction): SyncItem {
    const [{table, row}] = listTransactionRows(payload);
    this.lastItemSequence += 1;
    return {
      id: createId(),
      installationId: this.member.installation.id,
      sequence: this.lastItemSequence,
      userId: this.member.user.id,
      entity: table as SyncEntity,
      recordId: row.id,
      op: 'upsert',
      payload,
      createdAt: this.server.clock.getCurrentTime().toISOString(),
    };
  }
}

/** Creates a company that has the customer and the product to which built invoices refer. */
export async function createTestIssuer(server: TestServer, setup?: Partial<CompanySetup>): Promise<TestIssuer> {
  const admin = await server.createCompany(setup);
  await runCompanyTransaction(server.context, admin.companyId, async scope => {
    await saveRows(scope, 'customers', [buildCustomer({id: TEST_IDS.customer})]);
    await saveRows(scope, 'products', [buildProduct({id: TEST_IDS.product})]);
  });
  return new TestIssuer(server, admin);
}
