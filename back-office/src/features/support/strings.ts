import { defineStrings } from '../../platform/strings.ts';

export const supportStrings = defineStrings({
  fr: {
    device: 'Appareil',
    unnamedDevice: 'Appareil sans nom',
    reasonHint: 'Conservé au journal\u00A0: n’y notez ni nom ni numéro.',
    identityMethod: 'Identité vérifiée par',
    identityMethods: { document: 'Une pièce d’identité', questions: 'Des questions sur le compte' },
  },
  en: {
    device: 'Device',
    unnamedDevice: 'Unnamed device',
    reasonHint: 'Kept in the log: leave out names and numbers.',
    identityMethod: 'Identity checked by',
    identityMethods: { document: 'An identity document', questions: 'Questions about the account' },
  },
});
