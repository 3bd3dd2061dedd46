import { defineStrings } from '../../../platform/strings.ts';

export const stationStrings = defineStrings({
  fr: {
    title: 'Stations',
    empty: 'Aucune station. Ajoutez la première, ou importez votre fichier.',
    create: 'Nouvelle station',
    identity: 'Identité et position',
    name: 'Nom',
    code: 'Code',
    codeHint: 'Facultatif. Un import y reconnaît la station.',
    city: 'Ville',
    lat: 'Latitude',
    lng: 'Longitude',
    coordinateHint: 'En degrés décimaux',
    openingHours: 'Horaires',
    prices: 'Prix au litre',
    pricesHint: 'Laissez vide le prix d’un carburant que la station ne vend pas.',
    statuses: { true: 'En service', false: 'Hors service' },
    activeHint: 'Hors service, la station disparaît de l’application et ne vend plus.',
    selectPage: 'Cocher toute la page',
    priceChange: {
      label: 'Changer un prix',
      describeScope: (selectedCount: number): string =>
        selectedCount === 0
          ? 'S’applique à tout le réseau. Pour cibler des stations, cochez-les d’abord dans la liste.'
          : `S’applique aux stations cochées (${selectedCount}).`,
      fuel: 'Carburant',
      price: 'Nouveau prix au litre',
      addsMissingFuel: 'Aussi là où ce carburant n’est pas encore vendu',
      applyToAll: 'Appliquer à tout le réseau',
      applyToSelection: 'Appliquer à la sélection',
      describeResult: (count: number) =>
        `Prix modifié dans ${count} ${count > 1 ? 'stations' : 'station'}`,
    },
  },
  en: {
    title: 'Stations',
    empty: 'No stations yet. Add the first one, or import your file.',
    create: 'New station',
    identity: 'Identity and position',
    name: 'Name',
    code: 'Code',
    codeHint: 'Optional. An import recognises the station by it.',
    city: 'City',
    lat: 'Latitude',
    lng: 'Longitude',
    coordinateHint: 'In decimal degrees',
    openingHours: 'Opening hours',
    prices: 'Prices per litre',
    pricesHint: 'Leave the price empty for a fuel that the station does not sell.',
    statuses: { true: 'In service', false: 'Out of service' },
    activeHint: 'Out of service, the station leaves the app and stops selling.',
    selectPage: 'Tick the whole page',
    priceChange: {
      label: 'Change a price',
      describeScope: (selectedCount) =>
        selectedCount === 0
          ? 'Applies to the whole network. To target some stations, tick them in the list first.'
          : `Applies to the ticked stations (${selectedCount}).`,
      fuel: 'Fuel',
      price: 'New price per litre',
      addsMissingFuel: 'Also where this fuel is not sold yet',
      applyToAll: 'Apply to the whole network',
      applyToSelection: 'Apply to the selection',
      describeResult: (count) =>
        `Price changed at ${count} ${count === 1 ? 'station' : 'stations'}`,
    },
  },
});

export const hoursStrings = defineStrings({
  fr: {
    modes: { always: '24 h/24, 7 j/7', weekly: 'Selon le jour', unknown: 'Non renseignés' },
    days: ['Lundi', 'Mardi', 'Mercredi', 'Jeudi', 'Vendredi', 'Samedi', 'Dimanche'],
    closed: 'Fermé',
    opens: 'ouverture',
    closes: 'fermeture',
    addPeriod: 'Ajouter une plage',
    removePeriod: 'Retirer la plage',
    copyToOpenDays: 'Copier sur les autres jours ouverts',
    hint: 'Une fermeture avant l’ouverture a lieu le lendemain. De 00:00 à 00:00\u00A0: toute la journée.',
    incomplete: 'Complétez toutes les heures',
  },
  en: {
    modes: { always: '24/7', weekly: 'By day', unknown: 'Not given' },
    days: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
    closed: 'Closed',
    opens: 'opens',
    closes: 'closes',
    addPeriod: 'Add a period',
    removePeriod: 'Remove the period',
    copyToOpenDays: 'Copy to the other open days',
    hint: 'A closing time before the opening time is on the next day. 00:00 to 00:00 is all day.',
    incomplete: 'Fill in every time',
  },
});

export const stationImportStrings = defineStrings({
  fr: {
    label: 'Importer',
    title: 'Importer des stations',
    description:
      'Une ligne par station\u00A0: nom, ville, latitude et longitude, puis au besoin horaires, prix et code. Une station déjà connue est mise à jour, et une cellule vide garde sa valeur.',
    rowNumber: 'Ligne',
    outcome: 'Effet',
    outcomes: { created: 'Nouvelle', updated: 'Modifiée', unchanged: 'Inchangée' },
    counts: {
      created: 'Nouvelles\u00A0:',
      updated: 'Modifiées\u00A0:',
      unchanged: 'Inchangées\u00A0:',
    },
    sample: 'Aperçu des premières lignes',
    repeatedStation: 'Même station qu’à la ligne indiquée',
    done: 'Import terminé.',
  },
  en: {
    label: 'Import',
    title: 'Import stations',
    description:
      'One row per station: name, city, latitude and longitude, then hours, prices and code if you have them. A known station is updated, and an empty cell keeps its value.',
    rowNumber: 'Row',
    outcome: 'Effect',
    outcomes: { created: 'New', updated: 'Updated', unchanged: 'Unchanged' },
    counts: { created: 'New:', updated: 'Updated:', unchanged: 'Unchanged:' },
    sample: 'Preview of the first rows',
    repeatedStation: 'Same station as in the row shown',
    done: 'Import complete.',
  },
});
