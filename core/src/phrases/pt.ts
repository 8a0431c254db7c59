import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: 'Encontrei o que perdeu',
    leftAtLostAndFound: 'Deixei-o nos achados e perdidos',
    canWait: 'Posso esperar aqui',
    howToReturn: 'Como posso devolvê-lo?',
    thankYou: 'Agradeço muito!',
    whereToCollect: 'Onde posso ir buscá-lo?',
    onMyWay: 'Estou a caminho',
    pleaseLeaveIt: 'Por favor, deixe-o nos achados e perdidos',
    yes: 'Sim',
    no: 'Não',
    keepItSafe: 'Por favor, cuide bem dele',
    canYouSendIt: 'Pode enviá-lo?',
    whenToMeet: 'Quando nos podemos encontrar?',
    today: 'Hoje',
    tomorrow: 'Amanhã',
    someoneWillCollect: 'Alguém vai buscá-lo por mim',
    gotItBack: 'Já está comigo. Agradeço muito!',
  },
  states: {
    withMe: 'Com quem o encontrou',
    handedIn: 'Entregue',
    leftThere: 'Deixado onde estava',
  },
  statements: {
    withMe: 'Está comigo',
    handedIn: 'Entreguei-o',
    leftThere: 'Deixei-o onde estava',
  },
  placeKinds: {
    airport: 'Achados e perdidos do aeroporto',
    airline: 'Balcão da companhia aérea',
    station: 'Estação',
    police: 'Polícia',
    hotel: 'Hotel',
    shop: 'Loja ou café',
    school: 'Escola',
    vet: 'Veterinário ou abrigo',
    other: 'Outro local',
  },
  reference: 'Referência',
  keptUntil: 'Fica lá até',
};

export const desk: DeskPhrases = {
  request: 'Vim buscar o que perdi.',
  code: 'Código na etiqueta',
  place: 'Local',
};
