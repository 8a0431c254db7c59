import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: 'He encontrado lo que perdiste',
    leftAtLostAndFound: 'Lo dejé en objetos perdidos',
    canWait: 'Puedo esperar aquí',
    howToReturn: '¿Cómo puedo devolverlo?',
    thankYou: '¡Muchísimas gracias!',
    whereToCollect: '¿Dónde puedo recogerlo?',
    onMyWay: 'Voy de camino',
    pleaseLeaveIt: 'Por favor, déjalo en objetos perdidos',
    yes: 'Sí',
    no: 'No',
    keepItSafe: 'Por favor, cuídalo',
    canYouSendIt: '¿Puedes enviarlo?',
    whenToMeet: '¿Cuándo podemos vernos?',
    today: 'Hoy',
    tomorrow: 'Mañana',
    someoneWillCollect: 'Alguien lo recogerá por mí',
    gotItBack: 'Ya lo recuperé. ¡Muchísimas gracias!',
  },
  states: {
    withMe: 'Con quien lo encontró',
    handedIn: 'Entregado',
    leftThere: 'Dejado donde estaba',
  },
  statements: {
    withMe: 'Lo tengo conmigo',
    handedIn: 'Lo entregué',
    leftThere: 'Lo dejé donde estaba',
  },
  placeKinds: {
    airport: 'Objetos perdidos del aeropuerto',
    airline: 'Mostrador de la aerolínea',
    station: 'Estación',
    police: 'Policía',
    hotel: 'Hotel',
    shop: 'Tienda o cafetería',
    school: 'Escuela',
    vet: 'Veterinario o refugio',
    other: 'Otro lugar',
  },
  reference: 'Referencia',
  keptUntil: 'Recoger hasta',
};

export const desk: DeskPhrases = {
  request: 'Vengo a recoger lo que perdí.',
  code: 'Código de la etiqueta',
  place: 'Lugar',
};
