import { QUICK_REPLY_TEXT } from '../quick-replies';
import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: QUICK_REPLY_TEXT,
  states: {
    withMe: 'With the finder',
    handedIn: 'Handed in',
    leftThere: 'Left where it was',
  },
  statements: {
    withMe: 'I have it with me',
    handedIn: 'I handed it in',
    leftThere: 'I left it where it was',
  },
  placeKinds: {
    airport: 'Airport lost and found',
    airline: 'Airline desk',
    station: 'Station',
    police: 'Police',
    hotel: 'Hotel',
    shop: 'Shop or café',
    school: 'School',
    vet: 'Vet or shelter',
    other: 'Somewhere else',
  },
  reference: 'Reference',
  keptUntil: 'Kept until',
};

export const desk: DeskPhrases = {
  request: 'I have come to collect this.',
  code: 'Code on the tag',
  place: 'Place',
};
