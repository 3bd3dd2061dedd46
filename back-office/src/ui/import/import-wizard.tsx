import type { ImportPreview } from '@fuel-card/server/documents/import/contract';
import { Button, LinearProgress, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useDescribeError } from '../../platform/errors.ts';
import { useStrings } from '../../platform/strings.ts';
import { Banner } from '../banner.tsx';
import { Section } from '../page.tsx';
import { ColumnSelects } from './column-selects.tsx';
import { FilePicker } from './file-picker.tsx';
import { RowErrors } from './row-errors.tsx';
import { importStrings } from './strings.ts';
import { useImport, type ImportOptions } from './use-import.ts';

interface PreviewOptions<Field extends string, Preview> {
  fieldLabels: Record<Field, string>;
  /** Texts for the import's own row problems. */
  problemTexts?: Record<string, string>;
  /** What a file without errors would change. */
  renderPreview?: (preview: Preview) => ReactNode;
}

function PreviewResult<Field extends string, Preview extends ImportPreview<Field>>({
  preview,
  fieldLabels,
  problemTexts,
  renderPreview,
}: PreviewOptions<Field, Preview> & { preview: Preview }): ReactElement {
  const strings = useStrings(importStrings);
  const { errors, errorCount, validRowCount, skippedRowCount, ignoredSheets } = preview;
  if (errorCount > 0) {
    return (
      <>
        <Banner severity="error">{strings.describeErrors(errorCount)}</Banner>
        <RowErrors errors={errors} fieldLabels={fieldLabels} problemTexts={problemTexts} />
      </>
    );
  }
  return (
    <>
      <Banner severity="success">
        {strings.describeReadyRows(validRowCount)}{' '}
        {skippedRowCount > 0 && strings.describeSkippedRows(skippedRowCount)}
      </Banner>
      {ignoredSheets.length > 0 && (
        <Banner severity="warning">
          {strings.describeIgnoredSheets(ignoredSheets.join(', '))}
        </Banner>
      )}
      {renderPreview?.(preview)}
    </>
  );
}

/** The steps of every import: file, columns, preview with errors by row, and commit. */
export function ImportWizard<Field extends string, Preview extends ImportPreview<Field>, Result>(
  props: ImportOptions<Field, Preview, Result> & PreviewOptions<Field, Preview>,
): ReactElement {
  const strings = useStrings(importStrings);
  const describeError = useDescribeError();
  const state = useImport(props);
  const { preview, isChecking, isCommitting } = state;
  const isBusy = isChecking || isCommitting;
  const hasResult = state.isPreviewCurrent && preview?.missingFields.length === 0;
  const errorBanner = state.error && <Banner severity="error">{describeError(state.error)}</Banner>;

  return (
    <>
      <Section title={strings.fileTitle}>
        <Stack spacing={2}>
          <FilePicker fileName={state.fileName} isDisabled={isBusy} onPick={state.pickFile} />
          {!preview && isChecking && <LinearProgress aria-label={strings.reading} />}
          {!preview && errorBanner}
        </Stack>
      </Section>
      {preview && (
        <Section title={strings.columnsTitle} description={strings.columnsHint}>
          <ColumnSelects
            fieldLabels={props.fieldLabels}
            preview={preview}
            mapping={state.mapping}
            isDisabled={isBusy}
            onChange={state.editMapping}
          />
        </Section>
      )}
      {preview && (
        <Section title={strings.previewTitle} description={!hasResult && strings.previewOutdated}>
          <Stack spacing={2}>
            {hasResult && <PreviewResult {...props} preview={preview} />}
            {errorBanner}
            {!hasResult && (
              <Button
                variant="contained"
                loading={isChecking}
                onClick={state.checkFile}
                sx={{ alignSelf: 'start' }}
              >
                {strings.check}
              </Button>
            )}
            {hasResult && preview.errorCount === 0 && (
              <Button
                variant="contained"
                loading={isCommitting}
                onClick={state.commitFile}
                sx={{ alignSelf: 'start' }}
              >
                {strings.describeCommit(preview.validRowCount)}
              </Button>
            )}
          </Stack>
        </Section>
      )}
    </>
  );
}
