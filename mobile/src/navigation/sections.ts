import type {Company, Role} from '@trajin/domain';
import type {IconName} from '../components/basics/Icon.tsx';
import type {common} from '../i18n/en/common.ts';
import type {ScreenName} from './types.ts';

interface Tab {
  name: string;
  firstScreen: keyof typeof common.tabs;
  icon: IconName;
}

export const TABS: Tab[] = [
  {name: 'TodayTab', firstScreen: 'Today', icon: 'calendar-check-outline'},
  {name: 'CustomersTab', firstScreen: 'CustomerList', icon: 'account-multiple-outline'},
  {name: 'DocumentsTab', firstScreen: 'DocumentList', icon: 'file-document-outline'},
  {name: 'ProductsTab', firstScreen: 'ProductList', icon: 'package-variant-closed'},
  {name: 'ActivityTab', firstScreen: 'Activity', icon: 'chart-box-outline'},
];

/** Entry screens, which need the height for their pinned totals. */
export const SCREENS_WITHOUT_TAB_BAR: ScreenName[] = [
  'DocumentEditor',
  'ReturnEntry',
  'PaymentEntry',
  'StockEntry',
  'DayClosing',
];

interface MenuSection {
  screen: keyof typeof common.menu.sections;
  icon: IconName;
  requiredRole?: Role;
  requiredMode?: Company['mode'];
}

const MENU_SECTIONS: MenuSection[] = [
  {screen: 'PaymentList', icon: 'cash-multiple'},
  {screen: 'Stock', icon: 'truck-outline'},
  {screen: 'PriceLists', icon: 'tag-outline'},
  {screen: 'RouteList', icon: 'map-marker-path'},
  {screen: 'SettlementList', icon: 'cash-register'},
  {screen: 'GroupedInvoicing', icon: 'file-document-multiple-outline', requiredRole: 'admin'},
  {screen: 'Accounting', icon: 'book-open-outline', requiredRole: 'admin'},
  {screen: 'Team', icon: 'account-group-outline', requiredRole: 'admin'},
  {screen: 'Alerts', icon: 'bell-outline', requiredRole: 'admin'},
  {screen: 'ErpConnection', icon: 'connection', requiredRole: 'admin', requiredMode: 'erp'},
  {screen: 'Import', icon: 'file-import-outline', requiredRole: 'admin', requiredMode: 'standalone'},
  {screen: 'Sync', icon: 'sync'},
  {screen: 'Settings', icon: 'cog-outline'},
];

export function listMenuSections(role: Role, mode: Company['mode']): MenuSection[] {
  return MENU_SECTIONS.filter(
    ({requiredRole = role, requiredMode = mode}) => requiredRole === role && requiredMode === mode,
  );
}
