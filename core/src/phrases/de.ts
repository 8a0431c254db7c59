import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: 'Ich habe gefunden, was Sie verloren haben',
    leftAtLostAndFound: 'Ich habe es im Fundbüro abgegeben',
    canWait: 'Ich kann hier warten',
    howToReturn: 'Wie machen wir die Übergabe?',
    thankYou: 'Vielen herzlichen Dank!',
    whereToCollect: 'Wohin soll ich zum Abholen kommen?',
    onMyWay: 'Ich bin unterwegs',
    pleaseLeaveIt: 'Bitte im Fundbüro abgeben',
    yes: 'Ja',
    no: 'Nein',
    keepItSafe: 'Bitte passen Sie gut darauf auf',
    canYouSendIt: 'Können Sie es mir schicken?',
    whenToMeet: 'Wann können wir uns treffen?',
    today: 'Heute',
    tomorrow: 'Morgen',
    someoneWillCollect: 'Jemand übernimmt die Abholung für mich',
    gotItBack: 'Ich habe es wieder. Vielen herzlichen Dank!',
  },
  states: {
    withMe: 'Beim Finder',
    handedIn: 'Abgegeben',
    leftThere: 'Am Fundort gelassen',
  },
  statements: {
    withMe: 'Ich habe es bei mir',
    handedIn: 'Ich habe es abgegeben',
    leftThere: 'Ich habe es am Fundort gelassen',
  },
  placeKinds: {
    airport: 'Fundbüro am Flughafen',
    airline: 'Airline-Schalter',
    station: 'Bahnhof',
    police: 'Polizei',
    hotel: 'Hotel',
    shop: 'Geschäft oder Café',
    school: 'Schule',
    vet: 'Tierarzt oder Tierheim',
    other: 'Anderer Ort',
  },
  reference: 'Vorgangsnummer',
  keptUntil: 'Abholbar bis',
};

export const desk: DeskPhrases = {
  request: 'Ich komme zur Abholung.',
  code: 'Code auf dem Anhänger',
  place: 'Ort',
};
