import { defineStrings } from '../../../platform/i18n.ts';

export const useVehicleStrings = defineStrings('fleet-vehicles', {
  fr: {
    title: 'Véhicule',
    add: 'Ajouter un véhicule',
    edit: 'Modifier le véhicule',
    plate: 'Plaque',
    fuel: 'Carburant',
    tank: 'Capacité du réservoir',
    tankDetail: 'Réservoir',
    save: 'Enregistrer',
    consumption: 'Consommation mesurée',
    noConsumption:
      'Elle se calcule d’un plein au suivant\u00A0: il faut deux pleins, et le compteur de chaque achat.',
    savedVehicleAdvice: 'Ajoutez le compteur depuis le reçu de chaque achat de carburant.',
    openHistory: 'Ouvrir l’historique',
    costPerKm: 'Coût au kilomètre',
    distance: 'Distance mesurée',
    latestInterval: 'Au dernier plein',
    remove: 'Retirer ce véhicule',
    removeAction: 'Retirer',
    removeAdvice:
      'Vos conducteurs ne pourront plus choisir {{plate}}. Ses achats restent dans vos relevés.',
    removed: 'Ce véhicule a été retiré.',
  },
  en: {
    title: 'Vehicle',
    add: 'Add a vehicle',
    edit: 'Edit the vehicle',
    plate: 'Plate',
    fuel: 'Fuel',
    tank: 'Tank size',
    tankDetail: 'Tank size',
    save: 'Save',
    consumption: 'Measured consumption',
    noConsumption:
      'It is worked out from one full tank to the next, so it needs two full tanks and the odometer at every sale.',
    savedVehicleAdvice: 'Add the odometer from the receipt of each fuel sale.',
    openHistory: 'Open History',
    costPerKm: 'Cost per kilometre',
    distance: 'Distance measured',
    latestInterval: 'At the last full tank',
    remove: 'Remove this vehicle',
    removeAction: 'Remove',
    removeAdvice:
      'Your drivers will no longer be able to choose {{plate}}. Its sales stay in your statements.',
    removed: 'This vehicle has been removed.',
  },
});
