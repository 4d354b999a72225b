export const account = {
  signIn: {
    tagline: 'Pedidos, albaranes, facturas y cobros en ruta, con o sin cobertura.',
    newAccount: '¿Aún no usas Trajín? Puedes crear una cuenta en el siguiente paso.',
    offline: 'Necesitas conexión para iniciar sesión.',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    unsynced_one:
      'Hay {{count}} cambio sin sincronizar. Se queda en este dispositivo y se enviará cuando tú o un administrador volváis a iniciar sesión aquí.',
    unsynced_other:
      'Hay {{count}} cambios sin sincronizar. Se quedan en este dispositivo y se enviarán cuando tú o un administrador volváis a iniciar sesión aquí.',
    offline: 'Estás sin conexión y la necesitarás para volver a iniciar sesión.',
  },
  setup: {
    title: 'Alta de la empresa',
    submit: 'Crear empresa',
    companyHeading: 'Tu empresa',
    name: 'Nombre o razón social',
    taxId: 'NIF',
    address: 'Domicilio fiscal',
    addressHint: 'Calle, código postal y población, tal como saldrán en tus facturas.',
    territory: 'Territorio fiscal',
    territoryHint: 'El País Vasco (TicketBAI) y Navarra tienen normas de facturación propias, que Trajín no cubre.',
    mode: 'Modo de trabajo',
    modeHints: {
      standalone: 'Llevas clientes, productos, tarifas y stock en Trajín.',
      erp: 'Los datos llegan de tu ERP y tus ventas vuelven a él.',
    },
    invoicingHeading: 'Facturación',
    seriesPrefix: 'Prefijo de la serie',
    seriesPrefixHint: 'Cada dispositivo añade su número: A1, A2…',
    defaultRate: '{{taxName}} por defecto',
    verifactu: 'VERI*FACTU',
    verifactuOnHint:
      'Cada factura lleva un código QR y se registra en la AEAT. No se puede desactivar tras la primera factura real.',
    verifactuOffHint: 'Las facturas no llevan código QR ni se registran en la AEAT.',
    statement: 'Declaro que esta empresa está fuera del ámbito de VERI*FACTU, por ejemplo por estar en el SII.',
    invitationHint:
      '¿Tu empresa ya usa Trajín? Pide a un administrador que invite a {{email}} y vuelve a iniciar sesión.',
  },
};
