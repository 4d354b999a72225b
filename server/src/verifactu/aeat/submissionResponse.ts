import type {SubmissionState} from '@trajin/domain';
import * as v from 'valibot';
import {parseEnvelope} from './soap.ts';

export const DEFAULT_WAIT_SECONDS = 60;

const STATUSES = {Correcto: 'accepted', AceptadoConErrores: 'acceptedWithErrors', Incorrecto: 'rejected'} as const;
const DUPLICATE_STATUSES = {
  Correcta: 'accepted',
  AceptadaConErrores: 'acceptedWithErrors',
  Anulada: 'accepted',
} as const;

const errorSchema = v.object({
  CodigoErrorRegistro: v.optional(v.string()),
  DescripcionErrorRegistro: v.optional(v.string()),
});

const lineSchema = v.object({
  RefExterna: v.string(),
  EstadoRegistro: v.picklist(['Correcto', 'AceptadoConErrores', 'Incorrecto']),
  ...errorSchema.entries,
  RegistroDuplicado: v.optional(
    v.object({
      EstadoRegistroDuplicado: v.picklist(['Correcta', 'AceptadaConErrores', 'Anulada']),
      ...errorSchema.entries,
    }),
  ),
});

const responseSchema = v.object({
  RespuestaRegFactuSistemaFacturacion: v.object({
    CSV: v.optional(v.string()),
    TiempoEsperaEnvio: v.pipe(v.string(), v.regex(/^\d{0,4}$/)),
    RespuestaLinea: v.array(lineSchema),
  }),
});

export type RecordOutcome = Pick<SubmissionState, 'submitStatus' | 'responseCode' | 'responseMessage'>;

export interface ResponseLine {
  recordId: string;
  outcome: RecordOutcome;
  /** With error 3000, the state of the record that AEAT already holds under the same invoice key. */
  duplicate: {outcome: RecordOutcome; isCancelled: boolean} | null;
}

export interface SubmissionResponse {
  receiptCode: string | null;
  waitSeconds: number;
  lines: ResponseLine[];
}

/** Throws AeatRequestError for a SOAP fault or an unexpected body. */
export async function parseSubmissionResponse(xml: string): Promise<SubmissionResponse> {
  const response = (await parseEnvelope(responseSchema, xml)).RespuestaRegFactuSistemaFacturacion;
  return {
    receiptCode: response.CSV || null,
    waitSeconds: Number(response.TiempoEsperaEnvio || DEFAULT_WAIT_SECONDS),
    lines: response.RespuestaLinea.map(readLine),
  };
}

function readLine(line: v.InferOutput<typeof lineSchema>): ResponseLine {
  const duplicate = line.RegistroDuplicado ?? null;
  return {
    recordId: line.RefExterna,
    outcome: {submitStatus: STATUSES[line.EstadoRegistro], ...readError(line)},
    duplicate: duplicate && {
      outcome: {submitStatus: DUPLICATE_STATUSES[duplicate.EstadoRegistroDuplicado], ...readError(duplicate)},
      isCancelled: duplicate.EstadoRegistroDuplicado === 'Anulada',
    },
  };
}

function readError(error: v.InferOutput<typeof errorSchema>): Omit<RecordOutcome, 'submitStatus'> {
  return {responseCode: error.CodigoErrorRegistro ?? null, responseMessage: error.DescripcionErrorRegistro ?? null};
}
