export const team = {
  title: 'Equipo',
  users: {
    heading: 'Personas',
    currentUser: '{{name}} (tú)',
    email: 'Correo electrónico',
    role: 'Rol',
    roleHints: {
      admin: 'También gestiona productos, precios, rutas, el equipo y los ajustes.',
      seller: 'Vende, cobra y atiende a los clientes.',
    },
    van: 'Furgoneta',
    noVan: 'Sin furgoneta',
    noVanHint: 'Vende desde el almacén central.',
    active: 'Puede usar Trajín',
    activeHint:
      'Si lo desactivas, se cierran todas sus sesiones. Para recuperar ventas sin sincronizar, inicia sesión en su dispositivo como administrador.',
    deactivated: 'Desactivado',
  },
  invitations: {
    heading: 'Invitaciones pendientes',
    invite: 'Invitar',
    dialogTitle: 'Invitar a una persona',
    send: 'Enviar',
    sent: 'Invitación enviada a {{email}}',
    expiry: 'Caduca el {{time}}',
    withdraw: 'Retirar',
    withdrawLabel: 'Retirar la invitación a {{email}}',
    withdrawTitle: '¿Retirar la invitación?',
    withdrawMessage: '{{email}} ya no podrá unirse a tu empresa.',
  },
  vans: {
    heading: 'Furgonetas',
    add: 'Añadir furgoneta',
    rename: 'Renombrar furgoneta',
    name: 'Nombre',
    nameHint: 'Por ejemplo, su matrícula o su zona.',
    unassigned: 'Sin asignar',
  },
  installations: {
    title: 'Dispositivos',
    link: 'Tabletas y móviles',
    linkHint: 'Mira su última sincronización o da de baja uno perdido',
    introduction: 'Cada dispositivo factura con su propia serie. Da de baja el que se pierda o ya no se use.',
    rowTitle: '{{subSeries}} · {{userName}}',
    lastSync: 'Última sincronización: {{time}}',
    neverSynced: 'Nunca se ha sincronizado',
    thisDevice: 'Este dispositivo',
    revoked: 'De baja',
    revoke: 'Dar de baja',
    revokeLabel: 'Dar de baja {{subSeries}}',
    revokeTitle: '¿Dar de baja el dispositivo {{subSeries}}?',
    revokeMessage:
      'Su sesión se cierra en cuanto se conecte y la serie {{subSeries}} termina para siempre. Sus datos no se borran. Si aparece, inicia sesión en él para enviar sus ventas sin sincronizar.',
  },
  alerts: {
    title: 'Avisos',
    detailTitle: 'Aviso',
    status: 'Estado',
    statuses: {open: 'Por revisar', resolved: 'Resueltos'},
    badges: {open: 'Por revisar', resolved: 'Resuelto'},
    empty: {open: 'Nada que revisar', resolved: 'No hay avisos resueltos'},
    emptyHint: 'Cuando algo no cuadra después de sincronizar, como un stock negativo, aparece aquí.',
    adviceHeading: 'Qué hacer',
    resolve: 'Marcar como resuelto',
    resolvedMessage: 'Aviso resuelto',
    links: {
      ProductDetail: 'Abrir producto',
      CustomerDetail: 'Abrir cliente',
      DocumentDetail: 'Abrir documento',
      SettlementDetail: 'Abrir liquidación',
      Installations: 'Abrir dispositivos',
      VerifactuSettings: 'Abrir VERI*FACTU',
    },
    kinds: {
      negativeStock: {
        title: 'Stock negativo',
        summary: '{{productName}} está a {{qty, quantity}} en {{warehouseName}}.',
        advice:
          'Ha salido más de lo que constaba. Registra la carga que falta, o cuenta el producto y ajusta su stock.',
      },
      negativeCredit: {
        title: 'Saldo usado dos veces',
        summary: 'El saldo a favor de {{customerName}} está en {{amount, amount}}.',
        advice:
          'Dos dispositivos aplicaron o devolvieron el mismo saldo. Anula uno de los dos apuntes o cobra la diferencia.',
      },
      duplicateConversion: {
        title: 'Documento convertido dos veces',
        summary: 'De {{number}} se ha entregado, facturado o rectificado más de lo que contiene.',
        advice:
          'Dos dispositivos trabajaron con él antes de sincronizar y se han conservado los dos resultados. Rectifica la factura que sobra o registra una devolución.',
      },
      duplicateNumber: {
        title: 'Número repetido',
        summary: 'Hay dos documentos con el número {{number}}.',
        advice:
          'Un dispositivo copiado repitió un número y se han conservado los dos documentos. Si son facturas, consulta a tu gestoría cuál rectificar.',
      },
      duplicateSettlement: {
        title: 'Cobros liquidados dos veces',
        summary: 'La liquidación de {{userName}} del {{date, date}} repite cobros de otra.',
        advice:
          'El día se cerró en dos dispositivos antes de sincronizar y se han conservado las dos liquidaciones. Los saldos de los clientes son correctos. Comprueba el efectivo en Cobros, y el stock de la furgoneta si se contó o descargó dos veces.',
      },
      duplicateCustomerCode: {
        title: 'Código de cliente repetido',
        summary: '{{customerName}} comparte el código {{code}} con otro cliente.',
        advice: 'Cambia uno de los dos códigos. Si son el mismo cliente, elimina el que no tenga documentos.',
      },
      duplicateSku: {
        title: 'Referencia o código de barras repetido',
        summary: '{{productName}} comparte el código {{sku}} con otro producto.',
        advice: 'Cambia uno de los dos códigos. Si son el mismo producto, pasa el stock a uno y elimina el otro.',
      },
      recoveredData: {
        title: 'Datos recuperados',
        summary: 'El dispositivo con la serie {{subSeries}} ha aportado datos que el servidor había perdido.',
        advice:
          'El servidor se restauró de una copia de seguridad. Revisa los documentos y cobros posteriores a esa copia, y repite las importaciones y los cambios de equipo.',
      },
      clonedInstallation: {
        title: 'Dispositivo copiado',
        summary: 'Dos dispositivos han usado la serie {{subSeries}}.',
        advice:
          'Lo más probable es que uno se restaurase de una copia de seguridad. Sus documentos se conservan y recibe una serie nueva. Da de baja el que no reconozcas.',
      },
      quarantinedItem: {
        title: 'Operación retenida',
        summary: '{{entityName}}: no ha superado las comprobaciones del servidor.',
        advice:
          'Está guardada, pero solo su dispositivo la cuenta en saldos y stock. Una factura retenida no figura en el libro de facturas ni se envía a la AEAT.',
      },
      brokenChain: {
        title: 'Cadena VERI*FACTU rota',
        summary: 'El registro de {{number}} no enlaza con el anterior.',
        advice:
          'Puede que los datos del dispositivo se hayan restaurado o alterado. Comprueba la integridad en Contabilidad y avisa a tu gestoría.',
      },
      aeatSubmissionBlocked: {
        title: 'Las facturas no llegan a la AEAT',
        summary: 'El envío está detenido. Los registros están a salvo y esperan en la cola.',
        advice: 'Abre VERI*FACTU para ver la causa: lo habitual es que falte el certificado o haya caducado.',
      },
      erpTotalMismatch: {
        title: 'Total distinto en el ERP',
        summary: '{{number}} suma {{grossTotal, amount}} aquí y {{erpGrossTotal, amount}} en el ERP.',
        advice:
          'El documento válido es el que recibió el cliente. Revisa sus impuestos y redondeos en el ERP y corrígelo allí.',
      },
    },
  },
  quarantine: {
    remedies: {
      sendDependency:
        'Espera a un cambio anterior que falló. Abre Sincronización en su dispositivo y reintenta ese cambio; este irá detrás.',
      restorePermission:
        'Su autor ya no tiene permiso para hacerla. Devuélvele el rol en Equipo, o activa el ajuste del ERP que la permitía, y pídele que pulse Reintentar en Sincronización. Después puedes retirarle el permiso.',
      contactOperator:
        'No la repitas ni desinstales la aplicación de su dispositivo. Envía los detalles técnicos de abajo a quien gestiona tu servidor de Trajín y, cuando corrija la causa, pulsa Reintentar en Sincronización desde ese dispositivo. Si es una factura, avisa también a tu gestoría.',
    },
    heading: 'Lo que envió el dispositivo',
    acceptedSince: 'El dispositivo lo volvió a enviar y el servidor lo aceptó.',
    type: 'Tipo',
    number: 'Número',
    customer: 'Cliente',
    user: 'Autor',
    device: 'Dispositivo',
    receivedAt: 'Recibido',
    amount: 'Importe',
    showPayload: 'Ver detalles técnicos',
  },
  errors: {
    alreadyMember: 'Esta persona ya está en tu equipo.',
    lastAdmin: 'La empresa necesita un administrador. Nombra a otra persona antes de dejar de serlo.',
    mailNotSent: 'No se ha podido enviar el correo. Revisa la dirección y vuelve a intentarlo.',
  },
};
