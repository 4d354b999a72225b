import type {Cancellation, InvoiceKey, Registration} from './messages.ts';
import {
  convertToIsoDate,
  findFirstError,
  findRejection,
  type RecordError,
  type ValidationContext,
} from './validations.ts';
import {findWarning} from './warnings.ts';

/** AEAT keeps only the latest record of each invoice. */
export interface StoredInvoice {
  key: InvoiceKey;
  /** `YYYY-MM` of the operation date, or of the issue date if there is none. */
  period: string;
  record: Registration | Cancellation;
  isCancelled: boolean;
  warning: RecordError | null;
}

export interface RecordResult {
  key: InvoiceKey;
  record: Registration | Cancellation;
  status: 'Correcto' | 'AceptadoConErrores' | 'Incorrecto';
  error: RecordError | null;
  duplicate?: StoredInvoice;
}

export function getInvoiceKey(record: Registration | Cancellation): InvoiceKey {
  const [IDEmisorFactura, NumSerieFactura, FechaExpedicionFactura] = Object.values(record.IDFactura);
  return {IDEmisorFactura, NumSerieFactura, FechaExpedicionFactura};
}

/** What AEAT holds for one company. */
export class Registry {
  readonly invoices = new Map<string, StoredInvoice>();
  /** When the wait time of the latest response ends. */
  waitUntil = new Date(0);
  private readonly startedChains = new Set<string>();

  /** Validates `record` and stores it unless it is rejected. `forcedError` stands for a check that the fake lacks. */
  receiveRecord(
    record: Registration | Cancellation,
    context: ValidationContext,
    forcedError: RecordError | null,
  ): RecordResult {
    const key = getInvoiceKey(record);
    const keyText = Object.values(key).join('/');
    const storedInvoice = this.invoices.get(keyText);
    const forcedWarning = forcedError && Math.floor(forcedError.code / 1000) === 2 ? forcedError : null;
    const rejection =
      findRejection(record, key, context) ??
      findStateError(record, storedInvoice) ??
      (forcedWarning ? null : forcedError);
    if (rejection) {
      return {
        key,
        record,
        status: 'Incorrecto',
        error: rejection,
        duplicate: rejection.code === 3000 ? storedInvoice : undefined,
      };
    }

    const chainName = `${key.IDEmisorFactura}/${record.SistemaInformatico.NumeroInstalacion}`;
    // Sending a record again, as after a lost response, does not start its chain a second time.
    const isChainStarted = this.startedChains.has(chainName) && storedInvoice?.record.Huella !== record.Huella;
    const warning = findWarning(record, context, isChainStarted) ?? forcedWarning;
    const isCancelled = !('TipoFactura' in record);
    const operationDate = (isCancelled ? undefined : record.FechaOperacion) ?? key.FechaExpedicionFactura;
    const period = storedInvoice?.period ?? convertToIsoDate(operationDate).slice(0, 7);
    this.startedChains.add(chainName);
    this.invoices.set(keyText, {key, period, record, isCancelled, warning});
    return {key, record, status: warning ? 'AceptadoConErrores' : 'Correcto', error: warning};
  }
}

function findStateError(
  record: Registration | Cancellation,
  storedInvoice: StoredInvoice | undefined,
): RecordError | null {
  const isCancellation = !('TipoFactura' in record);
  const expectsStoredInvoice = isCancellation
    ? record.SinRegistroPrevio !== 'S'
    : record.Subsanacion === 'S' && record.RechazoPrevio !== 'X';
  return findFirstError([
    [3000, !expectsStoredInvoice && storedInvoice !== undefined, 'Ya hay un registro con ese número y esa fecha.'],
    [3002, expectsStoredInvoice && storedInvoice === undefined, 'No hay ningún registro de esa factura.'],
    [3001, isCancellation && storedInvoice?.isCancelled === true, 'La factura ya está anulada.'],
  ]);
}
