import type { Language } from '@fuel-card/domain/language';
import type { FileResponse } from '@fuel-card/server/http/endpoint';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { downloadFile } from '../../../platform/download-file.ts';
import { getErrorMessageKey } from '../../../platform/errors.ts';
import { useLanguage, useStrings } from '../../../platform/strings.ts';
import { booksStrings } from '../strings.ts';

interface ExportButtonProps {
  requestFile: (language: Language) => Promise<FileResponse>;
  isDisabled?: boolean;
}

export function ExportButton({ requestFile, isDisabled }: ExportButtonProps): ReactElement {
  const strings = useStrings(booksStrings);
  const language = useLanguage();
  const notify = useNotify();
  const download = useMutation({
    mutationFn: requestFile,
    onSuccess: downloadFile,
    onError: (error) => notify(getErrorMessageKey(error), { type: 'error' }),
  });
  return (
    <Button
      variant="outlined"
      startIcon={<Download size={18} />}
      disabled={isDisabled}
      loading={download.isPending}
      onClick={() => download.mutate(language)}
    >
      {strings.exportCsv}
    </Button>
  );
}
