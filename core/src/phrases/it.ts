import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: 'Ho trovato quello che hai perso',
    leftAtLostAndFound: 'L’ho lasciato all’ufficio oggetti smarriti',
    canWait: 'Posso aspettare qui',
    howToReturn: 'Come posso restituirlo?',
    thankYou: 'Grazie mille!',
    whereToCollect: 'Dove posso venire a prenderlo?',
    onMyWay: 'Sto arrivando',
    pleaseLeaveIt: 'Per favore, lascialo all’ufficio oggetti smarriti',
    yes: 'Sì',
    no: 'No',
    keepItSafe: 'Per favore, tienilo al sicuro',
    canYouSendIt: 'Puoi spedirlo?',
    whenToMeet: 'Quando possiamo incontrarci?',
    today: 'Oggi',
    tomorrow: 'Domani',
    someoneWillCollect: 'Qualcuno verrà a prenderlo per me',
    gotItBack: 'È di nuovo con me. Grazie mille!',
  },
  states: {
    withMe: 'Con chi l’ha trovato',
    handedIn: 'Consegnato',
    leftThere: 'Lasciato dov’era',
  },
  statements: {
    withMe: 'È qui con me',
    handedIn: 'L’ho consegnato',
    leftThere: 'L’ho lasciato dov’era',
  },
  placeKinds: {
    airport: 'Oggetti smarriti in aeroporto',
    airline: 'Banco della compagnia aerea',
    station: 'Stazione',
    police: 'Polizia',
    hotel: 'Hotel',
    shop: 'Negozio o bar',
    school: 'Scuola',
    vet: 'Veterinario o rifugio',
    other: 'Altro luogo',
  },
  reference: 'Riferimento',
  keptUntil: 'Custodito fino a',
};

export const desk: DeskPhrases = {
  request: 'Sono qui per riprendere ciò che ho smarrito.',
  code: 'Codice sull’etichetta',
  place: 'Luogo',
};
