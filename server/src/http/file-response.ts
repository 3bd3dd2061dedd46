import type { FileResponse } from './endpoint.ts';

const CONTENT_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

export function createFileResponse(
  baseName: string,
  format: keyof typeof CONTENT_TYPES,
  content: Buffer,
): FileResponse {
  return {
    fileName: `${baseName}.${format}`,
    contentType: CONTENT_TYPES[format],
    base64: content.toString('base64'),
  };
}
