import { Box, Card, Link, Stack, Typography } from '@mui/material';
import { ArrowLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';

interface HeadingProps {
  title: string;
  description?: ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
}

export interface PageProps extends HeadingProps {
  backLink?: { path: string; label: string };
  children: ReactNode;
}

function Heading({
  title,
  description,
  actions,
  level,
}: HeadingProps & { level: 'h1' | 'h2' }): ReactElement {
  return (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 2 }}>
      <Box sx={{ flex: '1 1 240px', minWidth: 0 }}>
        <Typography variant={level} sx={{ overflowWrap: 'anywhere' }}>
          {title}
        </Typography>
        {description && (
          <Typography
            component="div"
            variant="body2"
            color="textSecondary"
            sx={{ mt: 0.5, maxWidth: 720 }}
          >
            {description}
          </Typography>
        )}
      </Box>
      {actions && <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>{actions}</Box>}
    </Box>
  );
}

export function Page({ backLink, children, ...heading }: PageProps): ReactElement {
  return (
    <Stack useFlexGap spacing={2.5}>
      <title>{heading.title}</title>
      <div>
        {backLink && (
          <Link
            component={RouterLink}
            to={backLink.path}
            underline="hover"
            sx={{ display: 'inline-flex', alignItems: 'center', gap: 0.5, mb: 1, fontWeight: 600 }}
          >
            <ArrowLeft size={16} />
            {backLink.label}
          </Link>
        )}
        <Heading {...heading} level="h1" />
      </div>
      {children}
    </Stack>
  );
}

/** A titled panel of a page. */
export function Section({
  children,
  ...heading
}: HeadingProps & { children?: ReactNode }): ReactElement {
  return (
    <Card component="section" aria-label={heading.title} sx={{ p: { xs: 2, sm: 3 } }}>
      <Heading {...heading} level="h2" />
      {children && <Box sx={{ mt: 2 }}>{children}</Box>}
    </Card>
  );
}

/** Puts inputs side by side, as many as fit. */
export function InputRow({ children }: { children: ReactNode }): ReactElement {
  const gridTemplateColumns = 'repeat(auto-fit, minmax(min(220px, 100%), 1fr))';
  return <Box sx={{ display: 'grid', gridTemplateColumns, columnGap: 2 }}>{children}</Box>;
}
