import { Box, Typography, type BoxProps } from '@mui/material';
import type { ReactElement } from 'react';
import { useStrings } from '../platform/strings.ts';
import { usePalette } from '../ui/theme.ts';
import { shellStrings } from './strings.ts';

/** A deep green surface, with the amber stripe across its top right corner. */
export function BrandSurface({
  stripeSize,
  sx,
  children,
  ...props
}: BoxProps & { stripeSize: number; sx?: object }): ReactElement {
  const colors = usePalette();
  return (
    <Box
      {...props}
      sx={{
        position: 'relative',
        bgcolor: colors.brand,
        color: colors.onBrand,
        '&& .Mui-focusVisible': { outlineColor: colors.onBrand, outlineOffset: -2 },
        ...(sx as object),
      }}
    >
      <svg
        aria-hidden
        viewBox="0 0 64 64"
        width={stripeSize}
        height={stripeSize}
        style={{ position: 'absolute', top: 0, right: 0 }}
      >
        <path d="M16 0h20l28 28v20zM4 0h6l54 54v6z" fill={colors.accent} />
      </svg>
      {children}
    </Box>
  );
}

export function BrandName({ networkName }: { networkName: string }): ReactElement {
  const strings = useStrings(shellStrings);
  const colors = usePalette();
  return (
    <div>
      <Typography variant="h2" component="p" sx={{ fontWeight: 700, overflowWrap: 'anywhere' }}>
        {networkName}
      </Typography>
      <Typography variant="caption" component="p" sx={{ color: colors.onBrandMuted }}>
        {strings.appName}
      </Typography>
    </div>
  );
}
