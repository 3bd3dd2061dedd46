import type { Localized } from '@fuel-card/domain/language';
import type { StaffRole } from '@fuel-card/domain/staff';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import type { ResourceProps } from 'react-admin';
import type { IdentifierStrings } from './platform/i18n-provider.ts';

export const MENU_GROUPS = ['overview', 'support', 'books', 'network', 'shop', 'settings'] as const;

type MenuGroup = (typeof MENU_GROUPS)[number];

/** Roles only hide pages here. The server enforces them. */
interface ForRoles {
  roles: readonly StaffRole[];
}

export interface MenuEntry extends ForRoles {
  group: MenuGroup;
  path: string;
  icon: LucideIcon;
  /** The page's strings, whose title labels the entry. */
  strings: Localized<{ title: string }>;
}

/** What one directory of `features/` adds to the back office. */
export interface BackOfficeFeature {
  /** A resource named `stations` reads and writes `/staff/stations`. */
  resources?: (ResourceProps & ForRoles)[];
  routes?: ({ path: string; element: ReactElement } & ForRoles)[];
  menuEntries?: MenuEntry[];
  strings?: Localized<IdentifierStrings>;
}
