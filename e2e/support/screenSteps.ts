// What a user does on a landscape tablet, through the screens only.
import type {BrowserApp} from './browserApp.ts';

/** Goes back to the first screen of the current tab, which has the menu button. */
async function returnToFirstScreen(app: BrowserApp): Promise<void> {
  await app.page.getByRole('tab', {name: /^(Today|Customers|Documents|Products|Activity)$/, selected: true}).click();
  await app.getButton('Open menu').waitFor();
}

export async function openTab(app: BrowserApp, name: string): Promise<void> {
  await app.getTab(name).click();
  await returnToFirstScreen(app);
}

export async function openSection(app: BrowserApp, label: string): Promise<void> {
  await openTab(app, 'Today');
  await app.openMenuSection(label);
}

async function saveForm(app: BrowserApp): Promise<void> {
  await app.getButton('Save').click();
  await app.getButton('Save').waitFor({state: 'hidden'});
}

export async function enterCustomer(app: BrowserApp, name: string, taxId = ''): Promise<void> {
  await openTab(app, 'Customers');
  await app.getButton('Add customer').click();
  await app.getField('Legal name').fill(name);
  await app.getField('Tax ID (NIF)').fill(taxId);
  await saveForm(app);
}

/** `name` is also the SKU. */
export async function enterProduct(app: BrowserApp, name: string, price: string, vatLabel: string): Promise<void> {
  await openTab(app, 'Products');
  await app.getButton('Add product').click();
  await app.getField('Name').fill(name);
  await app.getField('SKU').fill(name);
  await app.getField('Base price').fill(price);
  await app.getButton(/^VAT:/).click();
  await app.getButton(vatLabel).click();
  await saveForm(app);
}

export async function loadVan(app: BrowserApp, productName: string, qty: string): Promise<void> {
  await openSection(app, 'Stock');
  await app.getButton('Load van').click();
  await app.getField(productName).fill(qty);
  await app.getButton('Confirm load').click();
  await app.getText('1 product loaded').waitFor();
}

export async function disallowNegativeStock(app: BrowserApp): Promise<void> {
  await openSection(app, 'Settings');
  await app.getButton(/^Sales rules/).click();
  await app.page.getByRole('switch', {name: 'Allow selling without stock', checked: true}).click();
  await saveForm(app);
}

/** Stays on the printer's settings. */
export async function pairPrinter(app: BrowserApp): Promise<void> {
  await app.openScreen('PrinterSettings');
  await app.getButton('Search for printers').click();
  await app.getButton(/^MTP-II/).click();
  await app.getText('Paired').waitFor();
}

/** Opens the editor from the customer's detail. */
export async function startDocument(
  app: BrowserApp,
  customerName: string,
  action: 'New order' | 'New delivery note' | 'New invoice',
): Promise<void> {
  await openTab(app, 'Customers');
  await app.page.getByRole('button', {name: customerName}).click();
  await app.getButton(action).click();
}

/** Presses Confirm in the editor and waits for the confirmed document. */
export async function confirmEditor(app: BrowserApp): Promise<void> {
  await app.getButton('Confirm').click();
  await app.getButton('Print').waitFor();
}
