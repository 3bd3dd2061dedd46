import { Box, Button, Typography } from '@mui/material';
import { FileSpreadsheet, FileUp } from 'lucide-react';
import { useRef, useState, type ChangeEvent, type DragEvent, type ReactElement } from 'react';
import { useStrings } from '../../platform/strings.ts';
import { usePalette } from '../theme.ts';
import { importStrings } from './strings.ts';

interface FilePickerProps {
  fileName: string | undefined;
  isDisabled: boolean;
  onPick: (file: File) => void;
}

export function FilePicker({ fileName, isDisabled, onPick }: FilePickerProps): ReactElement {
  const strings = useStrings(importStrings);
  const colors = usePalette();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDragOver, setIsDragOver] = useState(false);
  const Icon = fileName ? FileSpreadsheet : FileUp;

  function pickChosenFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) onPick(file);
    // Otherwise, choosing the same file again after correcting it fires no event.
    target.value = '';
  }

  function allowDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDragOver(true);
  }

  function pickDroppedFile(event: DragEvent): void {
    event.preventDefault();
    setIsDragOver(false);
    const file = event.dataTransfer.files[0];
    if (file && !isDisabled) onPick(file);
  }

  return (
    <Box
      onDragOver={allowDrop}
      onDragLeave={() => setIsDragOver(false)}
      onDrop={pickDroppedFile}
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 2,
        p: 2.5,
        border: `1px dashed ${colors.border}`,
        borderRadius: 1,
        bgcolor: isDragOver ? colors.successSurface : undefined,
      }}
    >
      <Icon size={32} color={colors.primary} />
      <Box sx={{ flex: '1 1 140px', minWidth: 0 }}>
        <Typography sx={{ fontWeight: 600, overflowWrap: 'anywhere' }}>
          {fileName ?? strings.dropFile}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {strings.fileHint}
        </Typography>
      </Box>
      <Button
        variant={fileName ? 'outlined' : 'contained'}
        disabled={isDisabled}
        onClick={() => inputRef.current?.click()}
      >
        {strings.chooseFile}
      </Button>
      <input
        ref={inputRef}
        type="file"
        accept=".csv,.tsv,.txt,.xlsx"
        hidden
        onChange={pickChosenFile}
      />
    </Box>
  );
}
