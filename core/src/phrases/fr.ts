import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: 'J’ai trouvé ce que vous avez perdu',
    leftAtLostAndFound: 'Je l’ai déposé aux objets trouvés',
    canWait: 'Je peux attendre ici',
    howToReturn: 'Comment vous le rendre\u00a0?',
    thankYou: 'Merci beaucoup\u00a0!',
    whereToCollect: 'Où puis-je le récupérer\u00a0?',
    onMyWay: 'Je suis en route',
    pleaseLeaveIt: 'Merci de le déposer aux objets trouvés',
    yes: 'Oui',
    no: 'Non',
    keepItSafe: 'Merci d’en prendre soin',
    canYouSendIt: 'Pouvez-vous me l’envoyer\u00a0?',
    whenToMeet: 'Quand pouvons-nous nous voir\u00a0?',
    today: 'Aujourd’hui',
    tomorrow: 'Demain',
    someoneWillCollect: 'Quelqu’un viendra le chercher pour moi',
    gotItBack: 'Je l’ai récupéré. Merci beaucoup\u00a0!',
  },
  states: {
    withMe: 'Avec la personne qui l’a trouvé',
    handedIn: 'Déposé',
    leftThere: 'Laissé sur place',
  },
  statements: {
    withMe: 'Je l’ai avec moi',
    handedIn: 'Je l’ai déposé',
    leftThere: 'Je l’ai laissé sur place',
  },
  placeKinds: {
    airport: 'Objets trouvés de l’aéroport',
    airline: 'Comptoir de la compagnie',
    station: 'Gare ou station',
    police: 'Police',
    hotel: 'Hôtel',
    shop: 'Commerce ou café',
    school: 'École',
    vet: 'Vétérinaire ou refuge',
    other: 'Autre lieu',
  },
  reference: 'Référence',
  keptUntil: 'Gardé jusqu’au',
};

export const desk: DeskPhrases = {
  request: 'Je viens récupérer ce que j’ai perdu.',
  code: 'Code sur l’étiquette',
  place: 'Lieu',
};
