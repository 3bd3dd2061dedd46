import { formatPhone } from '@fuel-card/domain/phone';
import { DEMO_REGION } from '../../../src/demo/region.ts';

export function formatDemoPhone(phone: string): string {
  return formatPhone(phone, DEMO_REGION.country);
}
