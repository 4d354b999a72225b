export const verifactu = {
  badge: 'AEAT: {{status}}',
  history: {
    title: 'Registros VERI*FACTU',
    kinds: {registration: 'Alta', amendment: 'Subsanación', cancellation: 'Anulación'},
    receiptCode: 'CSV {{receiptCode}}',
    response: 'Código {{responseCode}} de la AEAT: {{responseMessage}}',
    noActionNeeded: 'No tienes que hacer nada.',
    correct: 'Corregir',
  },
  warnings: {
    rejected_one: 'La AEAT ha rechazado el registro de {{count}} factura.',
    rejected_other: 'La AEAT ha rechazado los registros de {{count}} facturas.',
    brokenLink:
      'Los dos últimos registros VERI*FACTU de este dispositivo no están encadenados. Puedes seguir facturando; avisa a un administrador.',
    viewCertificate: 'Ver certificado',
    clockSetBack:
      'El reloj de este dispositivo marca una hora anterior a su última factura. Revisa la fecha y la hora.',
  },
  correction: {
    title: 'Corregir registro',
    customer: 'Cliente',
    openCustomer: 'Ver cliente',
    pending: 'El registro va de camino a la AEAT. Se envía solo en cuanto hay conexión.',
    nothingToCorrect: 'No hay nada que corregir en el registro de esta factura.',
    adminOnly: 'Solo puede hacerlo un administrador.',
    authorOnly: 'Solo puede hacerlo quien emitió la factura o un administrador.',
  },
  problems: {
    recipientUnidentified: {
      title: 'La AEAT no identifica al cliente',
      message:
        'El NIF o el nombre no coinciden con el censo de la AEAT. Compruébalos con el cliente y corrige también su ficha para que no vuelva a pasar.',
    },
    recipientNotInCensus: {
      title: 'El cliente no está en el censo de la AEAT',
      message: 'La factura está registrada. Subsana el registro cuando el cliente figure en el censo.',
    },
    wrongAmounts: {
      title: 'La AEAT no acepta los impuestos o los totales',
      message:
        'Un tipo impositivo, un recargo o un total no es válido en esta factura. Revisa los tipos de los productos antes de volver a facturar.',
    },
    wrongDate: {
      title: 'La AEAT no acepta la fecha de la factura',
      message: 'Seguramente el reloj del dispositivo estaba mal. Ajusta su fecha y su hora antes de volver a facturar.',
    },
    producerUnidentified: {
      title: 'La AEAT no identifica al productor del programa',
      message:
        'La factura está bien. Pide a quien gestiona tu servidor de Trajín que revise los datos del productor y después subsana el registro.',
    },
    duplicateNumber: {
      title: 'La AEAT ya tiene otra factura con este número',
      message:
        'Una tableta copiada u otro programa ha usado el mismo número. Hay que anular esta factura y emitirla de nuevo; la otra no se ve afectada.',
    },
    recordData: {
      title: 'El registro tiene un error técnico',
      message: 'La factura está bien y el cliente no necesita otra copia. La AEAT solo necesita un registro nuevo.',
    },
    testInvoice: {
      title: 'Factura de prueba: no se ha enviado a la AEAT',
      message: 'Se emitió con el servidor en modo de pruebas y no tiene validez fiscal. No tienes que hacer nada.',
    },
    cancellationRejected: {
      title: 'La AEAT no ha aceptado la anulación tal como se envió',
      message: 'La factura sigue anulada en Trajín. La AEAT necesita un nuevo registro de anulación.',
    },
    other: {
      title: 'La AEAT ha encontrado un error en el registro',
      message: 'Su respuesta está en la lista de abajo. Si no sabes qué opción corresponde, consulta a tu gestoría.',
    },
  },
  remedies: {
    amend: {
      title: 'Subsanar el registro',
      message: 'Elige esta opción si la factura es correcta. La AEAT recibe un registro nuevo y la factura no cambia.',
      action: 'Subsanar',
    },
    rectify: {
      title: 'Emitir una factura rectificativa',
      message:
        'Elige esta opción si la factura lleva mal el cliente, el NIF, un impuesto o un importe. Corrige antes los datos del cliente y emite después la factura corregida.',
      action: 'Rectificar',
    },
    cancel: {
      title: 'Anular la factura',
      message:
        'Elige esta opción si la factura no debería existir. Se conserva marcada como anulada y su número no se vuelve a usar.',
      action: 'Anular factura',
    },
    repeatCancellation: {
      title: 'Volver a enviar la anulación',
      message: 'La AEAT recibe un nuevo registro de anulación que tiene en cuenta su respuesta.',
      action: 'Volver a enviar',
    },
  },
  amendment: {
    taxId: 'NIF',
    name: 'Nombre en el censo de la AEAT',
    nameHint: 'La razón social, o el nombre completo con los dos apellidos.',
    outsideCensus: 'El cliente no está censado',
    outsideCensusHint: 'Solo si has comprobado que el NIF y el nombre son correctos.',
    submit: 'Enviar a la AEAT',
  },
  settings: {
    title: 'VERI*FACTU',
    issuer: 'Emisor',
    testEnvironment:
      'Modo de pruebas: los registros van al servicio de pruebas de la AEAT y las facturas no tienen validez fiscal.',
    invoicesToCorrect: 'Facturas por corregir',
    legal: 'Información legal',
    offTitle: 'VERI*FACTU está desactivado',
    offMessage:
      'Esta empresa emite facturas sin registros ni QR tributario, por lo que no le corresponde la declaración responsable.',
  },
  submission: {
    title: 'Envío a la AEAT',
    upToDate: 'Al día',
    waiting: 'En curso',
    blocked: 'Requiere atención',
    allReceived: 'No hay registros sincronizados a la espera de la AEAT.',
    pendingCount: 'Registros pendientes de remitir',
    nextAttempt: 'Próximo intento',
    response: 'Respuesta de la AEAT: {{message}}',
    retry: 'Intentar ahora',
    unavailable: 'No se pueden mostrar el certificado ni el estado del envío',
  },
  waitReasons: {
    queued: 'Los registros saldrán en el próximo envío. La AEAT fija una breve espera entre envíos.',
    serviceUnavailable: 'La AEAT no responde. Trajín sigue intentándolo y puedes seguir facturando.',
    certificateMissing: 'No se pueden enviar registros hasta que subas el certificado digital de la empresa.',
    certificateExpired: 'No se pueden enviar registros porque el certificado ha caducado. Sube uno nuevo.',
    certificateRefused:
      'La AEAT no acepta el certificado. Puede que esté revocado o que no sea cualificado. Sube otro.',
    requestRefused:
      'La AEAT ha rechazado el envío completo. Revisa el nombre y el NIF de la empresa, y que el titular del certificado pueda actuar en su nombre.',
    recordRefused:
      'La AEAT no puede leer un registro. Los demás se siguen enviando. Avisa a quien gestiona tu servidor de Trajín.',
    producerMissing:
      'Quien gestiona tu servidor de Trajín no ha indicado los datos del productor. Hasta entonces no se envía ningún registro.',
    environmentMismatch:
      'Hay facturas reales a la espera, pero el servidor está en modo de pruebas. Avisa a quien gestiona tu servidor de Trajín.',
  },
  certificate: {
    title: 'Certificado digital',
    states: {valid: 'Vigente', expiringSoon: 'Caduca pronto', expired: 'Caducado', missing: 'Sin subir'},
    warnings: {
      expiringSoon:
        'El certificado caduca en 30 días o menos. Renuévalo y sube el archivo nuevo, o los registros dejarán de llegar a la AEAT.',
      expired: 'El certificado ha caducado. Renuévalo y sube el archivo nuevo.',
    },
    explanation:
      'La AEAT te identifica con el certificado de la empresa, de su titular o de su representante. Súbelo en un archivo .p12 o .pfx que incluya la clave privada. Se guarda cifrado en el servidor y nadie puede descargarlo.',
    holder: 'Titular',
    authority: 'Emitido por',
    expiry: 'Caduca',
    upload: 'Subir certificado',
    replace: 'Sustituir',
    file: 'Archivo',
    password: 'Contraseña del certificado',
    passwordHint: 'La que se eligió al exportar el archivo. No se guarda.',
    saved: 'Certificado guardado.',
    removeTitle: '¿Quitar el certificado?',
    removeMessage: 'No llegará ningún registro a la AEAT hasta que subas otro.',
    removeConfirm: 'Quitar certificado',
  },
  declaration: {
    title: 'Declaración responsable',
    summary: 'La declaración de cumplimiento del productor',
    languageNote: 'Es una declaración legal ante la Agencia Tributaria, por lo que se muestra en español.',
    missingTitle: 'Todavía no hay declaración',
  },
  accounting: {
    title: 'Contabilidad',
    bookTitle: 'Libro de facturas expedidas',
    bookMessage:
      'Un Excel para tu gestoría, con las facturas del periodo y sus totales por tipo impositivo. Incluye lo que han sincronizado todos los dispositivos.',
    bookAction: 'Exportar libro',
    bookSaved: 'Guardado como {{fileName}}.',
    bookFileName: 'facturas-expedidas',
  },
  integrity: {
    title: 'Cadenas y numeración',
    message:
      'Comprueba, en todas las fechas, que ningún registro VERI*FACTU se ha alterado o perdido y que ninguna serie salta o repite números.',
    action: 'Verificar ahora',
    noBreaks: 'No hay incidencias en ninguna cadena ni serie.',
    noDocuments: 'Todavía no hay documentos que verificar.',
    breaksFound_one: '{{count, quantity}} incidencia encontrada',
    breaksFound_other: '{{count, quantity}} incidencias encontradas',
    breaksAdvice:
      'Sincroniza todos los dispositivos, reintenta sus cambios fallidos y verifica de nuevo. Si queda alguna, avisa a tu gestoría.',
    chains: 'Cadenas de registros',
    series: 'Series de numeración',
    intact: 'Íntegra',
    breakCount_one: '{{count, quantity}} incidencia',
    breakCount_other: '{{count, quantity}} incidencias',
    recordCount_one: '{{count, quantity}} registro',
    recordCount_other: '{{count, quantity}} registros',
    documentCount_one: '{{count, quantity}} documento',
    documentCount_other: '{{count, quantity}} documentos',
    breaks: {
      alteredRecord: 'El registro no coincide con su huella o con su factura',
      brokenLink: 'El registro no está encadenado con el anterior',
      forkedChain: 'Un dispositivo copiado creó otro registro en la misma posición',
      missingRecord: 'Falta al menos un registro antes de este',
      numberGap: 'Falta al menos un número antes de este',
      duplicateNumber: 'Este número está repetido',
    },
  },
  errors: {
    certificatePassword: 'La contraseña no es correcta.',
    certificateUnreadable: 'Este archivo no se puede usar. Elige un certificado en formato .p12 o .pfx.',
    certificateWithoutKey: 'Este archivo no tiene la clave privada. Exporta de nuevo el certificado e inclúyela.',
    certificateExpired: 'Este certificado ha caducado. Renuévalo y sube el archivo nuevo.',
    periodTooLarge:
      'El libro tendría más de {{limit, quantity}} filas, demasiadas para una hoja de cálculo. Expórtalo en periodos más cortos.',
    differentIssuer: '{{number}} se emitió con el NIF {{taxId}} y no se puede rectificar ni sustituir con otro.',
    differentEnvironment:
      '{{number}} no se puede rectificar ni sustituir aquí: las facturas de prueba y las reales no se mezclan.',
    invoiceNotCancellable: '{{number}} no se puede anular: ya está anulada, rectificada o sustituida.',
    remedyUnavailable: 'Esta corrección ya no corresponde al registro de la factura.',
    inconsistentLineTaxes: 'El tipo impositivo de {{description}} no encaja con su recargo o su exención.',
    wrongDeviceDate: 'La fecha de este dispositivo es incorrecta. Ajústala antes de facturar.',
    issuerTaxIdChecksum:
      'El carácter de control del NIF de tu empresa no es correcto. Debe corregirlo un administrador.',
    recipientIsIssuer: 'El NIF del cliente es el de tu propia empresa. Corrígelo antes de facturar.',
  },
};
