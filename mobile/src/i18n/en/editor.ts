export const editor = {
  pickers: {
    chooseCustomer: 'Choose a customer',
    noCustomers: 'No customers yet',
    noCustomersHint: 'Add them in the Customers tab.',
    chooseProduct: 'Choose a product',
    noProducts: 'No products yet',
    noProductsHint: 'An administrator adds them in the Products tab.',
    family: 'Family',
    allFamilies: 'All families',
  },
  scanner: {
    title: 'Scan a barcode',
    denied: 'Trajín cannot use the camera',
    deniedHint: 'Allow the camera in the device’s settings, or type the code.',
    noCamera: 'No camera is available',
    noCameraHint: 'Type the code, or use a scanner in keyboard mode.',
    unknownBarcode: 'No product has the code {{barcode}}.',
  },
};
