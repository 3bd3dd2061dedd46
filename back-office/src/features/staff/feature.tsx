import { ScrollText, Users } from 'lucide-react';
import type { BackOfficeFeature } from '../../feature.ts';
import { staffIdentifierStrings } from './identifier-strings.ts';
import { LogList } from './log-list.tsx';
import { MemberEdit, MemberList } from './member-pages.tsx';
import { logStrings, staffStrings } from './strings.ts';

const roles = ['admin'] as const;

export const staffFeature: BackOfficeFeature = {
  resources: [
    { name: 'members', list: MemberList, edit: MemberEdit, roles },
    { name: 'log', list: LogList, roles },
  ],
  menuEntries: [
    { group: 'settings', path: '/members', icon: Users, strings: staffStrings, roles },
    { group: 'settings', path: '/log', icon: ScrollText, strings: logStrings, roles },
  ],
  strings: staffIdentifierStrings,
};
