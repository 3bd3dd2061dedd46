import { ScrollText, Users } from 'lucide-react';
import type { BackOfficeFeature } from '../../feature.ts';
import { pickString } from '../../platform/strings.ts';
import { LogList } from './log-list.tsx';
import { MemberEdit, MemberList } from './member-pages.tsx';
import { staffIdentifierStrings, staffStrings } from './strings.ts';

const roles = ['admin'] as const;

export const staffFeature: BackOfficeFeature = {
  resources: [
    { name: 'members', list: MemberList, edit: MemberEdit, roles },
    { name: 'log', list: LogList, roles },
  ],
  menuEntries: [
    {
      group: 'settings',
      path: '/members',
      icon: Users,
      label: pickString(staffStrings, ({ title }) => title),
      roles,
    },
    {
      group: 'settings',
      path: '/log',
      icon: ScrollText,
      label: pickString(staffStrings, ({ log }) => log.title),
      roles,
    },
  ],
  strings: staffIdentifierStrings,
};
