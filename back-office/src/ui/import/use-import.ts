import { MAX_IMPORT_BYTES } from '@fuel-card/domain/import-limits';
import { RefusalError } from '@fuel-card/domain/refusal';
import type {
  ColumnMapping,
  ImportPreview,
  ImportRequest,
} from '@fuel-card/server/documents/import/contract';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { readFileAsBase64 } from '../../platform/read-file.ts';

/** Long enough to upload the largest file on a slow line. */
const REQUEST_OPTIONS = { timeoutMs: 300_000 };

type SendImport<Field extends string, Response> = (
  request: ImportRequest<Field>,
  options: { timeoutMs: number },
) => Promise<Response>;

export interface ImportOptions<Field extends string, Preview, Result> {
  requestPreview: SendImport<Field, Preview>;
  commitImport: SendImport<Field, Result>;
  onImported: (result: Result) => void;
  /** The page's own inputs that the requests depend on. A change calls for a new preview. */
  settings?: object;
}

interface ImportState<Field extends string, Preview> {
  fileName: string | undefined;
  preview: Preview | undefined;
  mapping: ColumnMapping<Field>;
  /** Whether `preview` was made with the current mapping and settings. */
  isPreviewCurrent: boolean;
  isChecking: boolean;
  isCommitting: boolean;
  error: Error | null;
  pickFile: (file: File) => void;
  editMapping: (mapping: ColumnMapping<Field>) => void;
  checkFile: () => void;
  commitFile: () => void;
}

interface CheckedImport<Preview> {
  upload: ImportRequest['file'];
  preview: Preview;
  settings: object | undefined;
}

async function readUpload(file: File): Promise<ImportRequest['file']> {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new RefusalError({ code: 'payload_too_large', reason: 'file_too_large' });
  }
  // A CSV shrinks about fourfold, which spares both the line and the server's memory.
  const gzipStream = file.stream().pipeThrough(new CompressionStream('gzip'));
  return { name: file.name, base64: await readFileAsBase64(await new Response(gzipStream).blob()) };
}

/** Commits only what was previewed: the same bytes, mapping and settings. */
export function useImport<Field extends string, Preview extends ImportPreview<Field>, Result>({
  requestPreview,
  commitImport,
  onImported,
  settings,
}: ImportOptions<Field, Preview, Result>): ImportState<Field, Preview> {
  const [file, setFile] = useState<File>();
  const [checked, setChecked] = useState<CheckedImport<Preview>>();
  const [mapping, setMapping] = useState<ColumnMapping<Field>>({});
  const [hasEditedMapping, setHasEditedMapping] = useState(false);

  const check = useMutation({
    async mutationFn(source: File | ImportRequest['file']) {
      const request = {
        file: source instanceof File ? await readUpload(source) : source,
        // A corrected file keeps the columns already chosen, if it still has them.
        mapping: hasEditedMapping ? mapping : undefined,
      };
      const preview = await requestPreview(request, REQUEST_OPTIONS);
      setChecked({ upload: request.file, preview, settings });
      setMapping(preview.mapping);
    },
  });
  const commit = useMutation({
    mutationFn: (request: ImportRequest<Field>) => commitImport(request, REQUEST_OPTIONS),
  });

  return {
    fileName: file?.name,
    preview: checked?.preview,
    mapping,
    isPreviewCurrent: checked?.preview.mapping === mapping && isEqual(checked.settings, settings),
    isChecking: check.isPending,
    isCommitting: commit.isPending,
    error: check.error ?? commit.error,
    editMapping(editedMapping) {
      setMapping(editedMapping);
      setHasEditedMapping(true);
    },
    pickFile(pickedFile) {
      setFile(pickedFile);
      setChecked(undefined);
      commit.reset();
      check.mutate(pickedFile);
    },
    checkFile() {
      commit.reset();
      if (checked) check.mutate(checked.upload);
    },
    commitFile() {
      if (checked) commit.mutate({ file: checked.upload, mapping }, { onSuccess: onImported });
    },
  };
}
