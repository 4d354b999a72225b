// A printout holds every printed fact as finished text. The PDF and the receipt only lay it out.
import type {DateRange, Signature} from '@trajin/domain';

export type PrintTarget =
  | {kind: 'document' | 'payment' | 'settlement'; id: string}
  /** `id` is the customer's. */
  | {kind: 'statement'; id: string; period: DateRange};

export interface PrintedValue {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export interface PrintedParty {
  name: string;
  details: string[];
}

export interface PrintedRow {
  /** Starts a group of rows. */
  heading?: string;
  description: string;
  details: string[];
  /** One for each of the table's `figureTitles`. */
  figures: string[];
  /** Stands in for all figures but the last on paper that is too narrow for columns. */
  figureSummary: string;
}

export interface PrintedTable {
  descriptionTitle: string;
  figureTitles: string[];
  rows: PrintedRow[];
}

export interface Printout {
  title: string;
  /** The number of a document, or else what tells this printout from others with its title. */
  reference: string;
  /** Warnings that precede the content, such as "Duplicate". */
  marks: string[];
  /** Repeats a mark across every page of the PDF. */
  watermark?: string;
  taxQrPayload?: string;
  /** A PNG or JPEG data URL. */
  logo: string | null;
  issuer: PrintedParty;
  recipient: (PrintedParty & {label: string}) | null;
  facts: PrintedValue[];
  table: PrintedTable;
  taxTable?: PrintedTable;
  totals: PrintedValue[];
  notes: string[];
  /** Without a `signature`, the box is left blank for a pen. */
  signatureBox?: {label: string; signature: Signature | null};
  footer?: string;
}
