export const account = {
  signIn: {
    tagline: 'Orders, delivery notes, invoices and payments on the road, with or without signal.',
    newAccount: 'New to Trajín? You can create an account in the next step.',
    offline: 'You need a connection to sign in.',
  },
  signOut: {
    title: 'Sign out?',
    unsynced_one:
      '{{count}} change has not been synced. It stays on this device and is sent when you or an administrator sign in here again.',
    unsynced_other:
      '{{count}} changes have not been synced. They stay on this device and are sent when you or an administrator sign in here again.',
    offline: 'You are offline, and you will need a connection to sign in again.',
  },
  setup: {
    title: 'Company setup',
    submit: 'Create company',
    companyHeading: 'Your company',
    name: 'Company name',
    taxId: 'Tax ID (NIF)',
    address: 'Address',
    addressHint: 'Street, postcode and town, as printed on your invoices.',
    territory: 'Tax territory',
    territoryHint:
      'The Basque Country (TicketBAI) and Navarre have their own invoicing rules, which Trajín does not cover.',
    mode: 'Mode',
    modeHints: {
      standalone: 'You keep customers, products, prices and stock in Trajín.',
      erp: 'They come from your ERP, and your sales go back to it.',
    },
    invoicingHeading: 'Invoicing',
    seriesPrefix: 'Invoice series prefix',
    seriesPrefixHint: 'Each device adds its number: A1, A2…',
    defaultRate: 'Default {{taxName}} rate',
    verifactu: 'VERI*FACTU',
    verifactuOnHint:
      'Each invoice carries a QR code and is registered with AEAT. It cannot be turned off after the first real invoice.',
    verifactuOffHint: 'Invoices carry no QR code and are not registered with AEAT.',
    statement:
      'I state that this company is outside the VERI*FACTU regime, for example because it reports through SII.',
    invitationHint:
      'Does your company already use Trajín? Ask an administrator to invite {{email}}, then sign in again.',
  },
};
