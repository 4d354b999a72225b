/** iOS reports a 12-digit UPC-A code as the EAN-13 code with a leading zero, and Android does not. */
export function listBarcodeForms(barcode: string): string[] {
  const upcDigits = /^0?(\d{12})$/.exec(barcode)?.[1];
  return upcDigits ? [upcDigits, `0${upcDigits}`] : [barcode];
}
