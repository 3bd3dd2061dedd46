import {
  ClipboardList,
  Fuel,
  Package,
  SlidersHorizontal,
  Smartphone,
  TabletSmartphone,
} from 'lucide-react';
import type { BackOfficeFeature } from '../../feature.ts';
import { forecourtStrings } from './forecourt/strings.ts';
import { TerminalList } from './forecourt/terminals.tsx';
import { networkIdentifierStrings } from './identifier-strings.ts';
import { OperatorCreate, OperatorEdit, OperatorList } from './rates/operator-pages.tsx';
import { RulesPage } from './rates/rules-page.tsx';
import { operatorStrings, ruleStrings } from './rates/strings.ts';
import { OrderList } from './shop/order-list.tsx';
import { ShopItemCreate, ShopItemEdit, ShopItemList } from './shop/shop-item-pages.tsx';
import { orderStrings, shopItemStrings } from './shop/strings.ts';
import { StationCreate, StationEdit } from './stations/station-form.tsx';
import { StationImportPage } from './stations/station-import-page.tsx';
import { StationList } from './stations/station-list.tsx';
import { stationStrings } from './stations/strings.ts';

const ADMIN_ROLES = ['admin'] as const;
const ORDER_ROLES = ['admin', 'support'] as const;

export const networkFeature: BackOfficeFeature = {
  resources: [
    {
      name: 'stations',
      list: StationList,
      create: StationCreate,
      edit: StationEdit,
      roles: ADMIN_ROLES,
    },
    { name: 'terminals', list: TerminalList, roles: ADMIN_ROLES },
    {
      name: 'operators',
      list: OperatorList,
      create: OperatorCreate,
      edit: OperatorEdit,
      roles: ADMIN_ROLES,
    },
    {
      name: 'shop-items',
      list: ShopItemList,
      create: ShopItemCreate,
      edit: ShopItemEdit,
      roles: ADMIN_ROLES,
    },
    { name: 'orders', list: OrderList, roles: ORDER_ROLES },
  ],
  routes: [
    { path: '/stations/import', element: <StationImportPage />, roles: ADMIN_ROLES },
    { path: '/rules', element: <RulesPage />, roles: ADMIN_ROLES },
  ],
  menuEntries: [
    {
      group: 'network',
      path: '/stations',
      icon: Fuel,
      strings: stationStrings,
      roles: ADMIN_ROLES,
    },
    {
      group: 'network',
      path: '/terminals',
      icon: TabletSmartphone,
      strings: forecourtStrings,
      roles: ADMIN_ROLES,
    },
    {
      group: 'network',
      path: '/operators',
      icon: Smartphone,
      strings: operatorStrings,
      roles: ADMIN_ROLES,
    },
    {
      group: 'shop',
      path: '/shop-items',
      icon: Package,
      strings: shopItemStrings,
      roles: ADMIN_ROLES,
    },
    {
      group: 'shop',
      path: '/orders',
      icon: ClipboardList,
      strings: orderStrings,
      roles: ORDER_ROLES,
    },
    {
      group: 'settings',
      path: '/rules',
      icon: SlidersHorizontal,
      strings: ruleStrings,
      roles: ADMIN_ROLES,
    },
  ],
  strings: networkIdentifierStrings,
};
