/** Prescribed by AEAT, so they are never translated. */
export const TAX_QR_LEGENDS = {above: 'QR tributario:', below: 'VERI*FACTU'};
