import { RefusalError, type Refusal } from '@fuel-card/domain/refusal';
import type { FileProblem } from './contract.ts';

const SIZE_PROBLEMS: FileProblem[] = ['file_too_large', 'too_many_rows', 'content_too_large'];

export function createFileRefusal(reason: FileProblem, figures?: Refusal['figures']): RefusalError {
  const code = SIZE_PROBLEMS.includes(reason) ? 'payload_too_large' : 'invalid_request';
  return new RefusalError({ code, reason, figures });
}
