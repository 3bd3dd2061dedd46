import type { BackOfficeFeature } from '../../feature.ts';
import { importStrings } from '../../ui/import/strings.ts';

export const booksFeature: BackOfficeFeature = {
  strings: {
    fr: { refusals: importStrings.fr.refusals },
    en: { refusals: importStrings.en.refusals },
  },
};
