import type {ScreenName} from '../../../mobile/src/navigation/types.ts';
import type {BrowserApp} from '../../support/browserApp.ts';
import type {SceneTable} from '../scene.ts';

const WATER_ROW = /^Agua mineral 50 cl/;
const PRICE_LIST_ROW = /^Hostelería/;

async function openAndPress(app: BrowserApp, screen: ScreenName, ...buttonNames: (string | RegExp)[]): Promise<void> {
  await app.openScreen(screen);
  for (const buttonName of buttonNames) {
    await app.getButton(buttonName).first().click();
  }
}

export const scenes: SceneTable = {
  'product-list': async ({app}) => {
    await app.getTab('Products').click();
    await app.getButton(WATER_ROW).click();
  },
  'product-detail': async ({app, device}) => {
    const beer = await device.repositories.products.findByBarcode('CER-01');
    await app.openScreen('ProductDetail', {productId: beer!.id});
    await app.getText('Movements').waitFor();
  },
  'product-form': ({app}) => openAndPress(app, 'ProductList', WATER_ROW, 'Edit product', 'More options'),
  'stock-table': ({app}) => openAndPress(app, 'Stock', WATER_ROW),
  'stock-load': async ({app}) => {
    await openAndPress(app, 'Stock', 'Load van');
    await app.getField(WATER_ROW).fill('54');
  },
  'stock-adjustment': async ({app}) => {
    await openAndPress(app, 'Stock', WATER_ROW, 'Adjust', 'Common reasons', 'Breakage');
    await app.getField('Boxes').fill('1');
  },
  'price-lists': ({app}) => openAndPress(app, 'PriceLists', PRICE_LIST_ROW),
  'price-list-detail': async ({app, device}) => {
    const [priceList] = await device.repositories.rows.listAll('priceLists');
    await app.openScreen('PriceListDetail', {priceListId: priceList.id});
  },
  'price-promotion': ({app}) => openAndPress(app, 'PriceLists', /^Tiendas/, /Promotion$/),
  'price-change': async ({app}) => {
    await openAndPress(app, 'PriceLists', PRICE_LIST_ROW, 'Change prices');
    await app.getField('Percentage').fill('3.5');
  },
};
