import { Box, Card, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { BrandName, BrandSurface } from './brand.tsx';
import { PreferenceButtons } from './preference-buttons.tsx';
import { useDocumentLanguage } from './use-document-language.ts';

/** The frame of the pages that need no session. */
export function PublicLayout({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  useDocumentLanguage();
  return (
    <Box component="main" sx={{ display: 'grid', placeItems: 'center', minHeight: '100dvh', p: 2 }}>
      <title>{title}</title>
      <Box sx={{ width: '100%', maxWidth: 420 }}>
        <Card>
          <BrandSurface stripeSize={88} sx={{ p: 3 }}>
            <BrandName networkName="Fuel Card" />
          </BrandSurface>
          <Box sx={{ p: 3 }}>
            <Typography variant="h1" sx={{ mb: 2 }}>
              {title}
            </Typography>
            {children}
          </Box>
        </Card>
        <Box sx={{ display: 'flex', alignItems: 'center', mt: 1, color: 'text.secondary' }}>
          <PreferenceButtons />
        </Box>
      </Box>
    </Box>
  );
}
