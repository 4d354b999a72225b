export const editor = {
  pickers: {
    chooseCustomer: 'Elige un cliente',
    noCustomers: 'Aún no hay clientes',
    noCustomersHint: 'Añádelos en la pestaña Clientes.',
    chooseProduct: 'Elige un producto',
    noProducts: 'Aún no hay productos',
    noProductsHint: 'Un administrador los añade en la pestaña Productos.',
    family: 'Familia',
    allFamilies: 'Todas las familias',
  },
  scanner: {
    title: 'Escanea un código de barras',
    denied: 'Trajín no puede usar la cámara',
    deniedHint: 'Permite la cámara en los ajustes del dispositivo o escribe el código.',
    noCamera: 'No hay ninguna cámara disponible',
    noCameraHint: 'Escribe el código o usa un lector en modo teclado.',
    unknownBarcode: 'Ningún producto tiene el código {{barcode}}.',
  },
};
