import {formatAeatDate} from '../dates.ts';
import {roundAmount} from '../decimal.ts';
import {environmentSchema, type Environment} from '../schemas/company.ts';
import {parseInput} from '../schemas/parseInput.ts';

const VALIDATION_URLS: Record<Environment, string> = {
  test: 'https://prewww2.aeat.es/wlpl/TIKE-CONT/ValidarQR',
  production: 'https://www2.agenciatributaria.gob.es/wlpl/TIKE-CONT/ValidarQR',
};

interface QrPayloadInput {
  environment: Environment;
  issuerTaxId: string;
  invoiceNumber: string;
  /** `YYYY-MM-DD`. */
  issueDate: string;
  grossTotal: string;
}

export function buildQrPayload(input: QrPayloadInput): string {
  const parameters = {
    nif: input.issuerTaxId,
    numserie: input.invoiceNumber,
    fecha: formatAeatDate(input.issueDate),
    importe: roundAmount(input.grossTotal),
  };
  const query = Object.entries(parameters).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `${VALIDATION_URLS[parseInput(environmentSchema, input.environment)]}?${query.join('&')}`;
}
