import {parseSubmissionResponse} from './submissionResponse.ts';

function wrapBody(body) {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <env:Envelope xmlns:env="http://schemas.xmlsoap.org/soap/envelope/">
      <env:Header/>
      <env:Body Id="Body">${body}</env:Body>
    </env:Envelope>`;
}

function buildResponse(waitSeconds) {
  return wrapBody(`
    <tikR:RespuestaRegFactuSistemaFacturacion xmlns:tikR="urn:response" xmlns:tik="urn:types">
      <tikR:CSV>A-00000000001E10</tikR:CSV>
      <tikR:TiempoEsperaEnvio>${waitSeconds}</tikR:TiempoEsperaEnvio>
      <tikR:EstadoEnvio>ParcialmenteCorrecto</tikR:EstadoEnvio>
      <tikR:RespuestaLinea>
        <tikR:RefExterna>record-1</tikR:RefExterna>
        <tikR:EstadoRegistro>AceptadoConErrores</tikR:EstadoRegistro>
        <tikR:CodigoErrorRegistro>2004</tikR:CodigoErrorRegistro>
        <tikR:DescripcionErrorRegistro>Margen &lt; 240 segundos</tikR:DescripcionErrorRegistro>
      </tikR:RespuestaLinea>
    </tikR:RespuestaRegFactuSistemaFacturacion>`);
}

function buildFault(faultCode) {
  return wrapBody(
    `<env:Fault><faultcode>${faultCode}</faultcode><faultstring>Codigo[4104].Error</faultstring><detail/></env:Fault>`,
  );
}

test('reads a response with one line, whatever its namespace prefixes', async () => {
  expect(await parseSubmissionResponse(buildResponse('120'))).toEqual({
    receiptCode: 'A-00000000001E10',
    waitSeconds: 120,
    lines: [
      {
        recordId: 'record-1',
        outcome: {submitStatus: 'acceptedWithErrors', responseCode: '2004', responseMessage: 'Margen < 240 segundos'},
        duplicate: null,
      },
    ],
  });
});

test('takes an empty TiempoEsperaEnvio as 60 seconds', async () => {
  expect((await parseSubmissionResponse(buildResponse(''))).waitSeconds).toBe(60);
});

test.each([
  ['env:Client', 'requestRefused'],
  ['soapenv:Client', 'requestRefused'],
  ['env:Server', 'serviceUnavailable'],
])('reports the fault %s as %s', async (faultCode, reason) => {
  await expect(parseSubmissionResponse(buildFault(faultCode))).rejects.toThrow(
    expect.objectContaining({reason, faultCode: '4104'}),
  );
});

test.each(['', '<html><body>Mantenimiento</body></html>', buildResponse('60').slice(0, 300)])(
  'treats the unexpected body %# as an unknown outcome',
  async xml => {
    await expect(parseSubmissionResponse(xml)).rejects.toThrow(expect.objectContaining({reason: 'serviceUnavailable'}));
  },
);
