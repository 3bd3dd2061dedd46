import { alpha, Box, ButtonBase, IconButton, Tooltip, Typography } from '@mui/material';
import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLogout } from 'react-admin';
import { NavLink, useMatch } from 'react-router-dom';
import { MENU_GROUPS, type MenuEntry } from '../feature.ts';
import { menuEntries } from '../features.ts';
import { useSession } from '../platform/session.ts';
import { useStrings } from '../platform/strings.ts';
import { uiStrings } from '../ui/strings.ts';
import { usePalette } from '../ui/theme.ts';
import { BrandName, BrandSurface } from './brand.tsx';
import { PreferenceButtons } from './preference-buttons.tsx';
import { shellStrings } from './strings.ts';

const MENU_WIDTH = 252;

interface SideMenuProps {
  onNavigate?: () => void;
}

/** An admin's menu is taller than a laptop's screen. */
function scrollToLink(link: HTMLElement | null): void {
  link?.scrollIntoView({ block: 'nearest' });
}

function MenuLink({ entry, onNavigate }: SideMenuProps & { entry: MenuEntry }): ReactElement {
  const colors = usePalette();
  const { title } = useStrings(entry.strings);
  const isCurrent = useMatch({ path: entry.path, end: false }) !== null;
  return (
    <ButtonBase
      ref={isCurrent ? scrollToLink : undefined}
      component={NavLink}
      to={entry.path}
      onClick={onNavigate}
      sx={{
        display: 'flex',
        justifyContent: 'flex-start',
        gap: 1.5,
        minHeight: { xs: 48, md: 30 },
        scrollMarginBlock: 40,
        px: 1.5,
        borderRadius: 1,
        typography: 'body2',
        '& svg': { color: colors.onBrandMuted },
        '&:hover': { bgcolor: alpha(colors.onBrand, 0.07) },
        '&.active': { bgcolor: alpha(colors.onBrand, 0.14), fontWeight: 600 },
        '&.active svg': { color: colors.accent },
      }}
    >
      <entry.icon size={18} />
      {title}
    </ButtonBase>
  );
}

function AccountPanel(): ReactElement {
  const strings = useStrings(shellStrings);
  const { roles } = useStrings(uiStrings);
  const { member } = useSession();
  const colors = usePalette();
  const logout = useLogout();
  return (
    <Box sx={{ p: 1.5, borderTop: `1px solid ${alpha(colors.onBrand, 0.14)}` }}>
      <Box sx={{ px: 1.5 }}>
        <Typography variant="body2" noWrap sx={{ fontWeight: 600 }}>
          {member.fullName}
        </Typography>
        <Typography variant="caption" component="p" sx={{ color: colors.onBrandMuted }}>
          {roles[member.role]}
        </Typography>
      </Box>
      <Box sx={{ display: 'flex', alignItems: 'center' }}>
        <PreferenceButtons />
        <Tooltip title={strings.signOut}>
          <IconButton color="inherit" onClick={() => void logout({}, undefined, false)}>
            <LogOut size={20} />
          </IconButton>
        </Tooltip>
      </Box>
    </Box>
  );
}

export function SideMenu({ onNavigate }: SideMenuProps): ReactElement {
  const strings = useStrings(shellStrings);
  const { member, network } = useSession();
  const colors = usePalette();
  const entriesByGroup = Map.groupBy(
    menuEntries.filter(({ roles }) => roles.includes(member.role)),
    ({ group }) => group,
  );
  return (
    <BrandSurface
      component="nav"
      aria-label={strings.menu}
      stripeSize={64}
      sx={{ display: 'flex', flexDirection: 'column', width: MENU_WIDTH, height: '100dvh' }}
    >
      <Box sx={{ pl: 3, pr: 7, pt: 2, pb: 1 }}>
        <BrandName networkName={network.name} />
      </Box>
      <Box
        sx={{
          flex: 1,
          overflowY: 'auto',
          px: 1.5,
          pb: 1.5,
          scrollbarColor: `${colors.onBrandMuted} transparent`,
          scrollbarWidth: 'thin',
        }}
      >
        {MENU_GROUPS.filter((group) => entriesByGroup.has(group)).map((group) => (
          <div key={group} role="group" aria-label={strings.groups[group]}>
            <Typography
              aria-hidden
              variant="overline"
              component="p"
              sx={{
                px: 1.5,
                mt: 1.25,
                lineHeight: 2,
                fontWeight: 600,
                letterSpacing: '0.06em',
                color: colors.onBrandMuted,
              }}
            >
              {strings.groups[group]}
            </Typography>
            {entriesByGroup.get(group)?.map((entry) => (
              <MenuLink key={entry.path} entry={entry} onNavigate={onNavigate} />
            ))}
          </div>
        ))}
      </Box>
      <AccountPanel />
    </BrandSurface>
  );
}
