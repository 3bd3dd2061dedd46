import type { FileResponse } from '@fuel-card/server/http/endpoint';

export function downloadFile({ fileName, contentType, base64 }: FileResponse): void {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
