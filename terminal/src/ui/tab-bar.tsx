import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';
import './tab-bar.css';

interface Tab {
  path: string;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

export function TabBar({ tabs }: { tabs: Tab[] }): ReactElement {
  return (
    <nav className="tab-bar screen-only">
      {tabs.map(({ path, label, icon: Icon, badgeCount = 0 }) => (
        <NavLink key={path} to={path}>
          <Icon />
          {label}
          {badgeCount > 0 && <span className="tab-badge">{badgeCount}</span>}
        </NavLink>
      ))}
    </nav>
  );
}
