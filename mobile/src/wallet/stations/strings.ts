import type { Localized } from '@fuel-card/domain/language';
import { defineStrings } from '../../platform/i18n.ts';

/** Monday first, as in an `OpeningWeek`. */
export const DAY_NAMES: Localized<string[]> = {
  fr: ['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche'],
  en: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
};

export const useStationListStrings = defineStrings('station-list', {
  fr: {
    search: 'Station ou ville',
    open: 'Ouvert 24\u00A0h/24',
    openUntil: 'Ouvert jusqu’à {{time}}',
    openUntilDay: 'Ouvert jusqu’à {{day}} {{time}}',
    closed: 'Fermé',
    closedUntil: 'Fermé · ouvre à {{time}}',
    closedUntilDay: 'Fermé · ouvre {{day}} à {{time}}',
    unknown: 'Horaires inconnus',
    midnight: 'minuit',
    outOfStock: 'en rupture',
    noStations: 'Aucune station pour le moment',
    noStationsAdvice: 'Les stations du réseau apparaîtront ici dès leur ouverture.',
    noMatch: 'Aucune station trouvée',
    noMatchAdvice: 'Essayez un autre nom ou une autre ville.',
    showAll: 'Voir toutes les stations',
  },
  en: {
    search: 'Station or city',
    open: 'Open 24 hours',
    openUntil: 'Open until {{time}}',
    openUntilDay: 'Open until {{day}} {{time}}',
    closed: 'Closed',
    closedUntil: 'Closed · opens at {{time}}',
    closedUntilDay: 'Closed · opens {{day}} at {{time}}',
    unknown: 'Hours unknown',
    midnight: 'midnight',
    outOfStock: 'out of stock',
    noStations: 'No stations yet',
    noStationsAdvice: 'The network’s stations will appear here as soon as they open.',
    noMatch: 'No station found',
    noMatchAdvice: 'Try another name or another city.',
    showAll: 'Show all stations',
  },
});
