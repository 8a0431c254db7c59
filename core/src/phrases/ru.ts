import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: 'Ваша пропажа нашлась',
    leftAtLostAndFound: 'Находка передана в бюро находок',
    canWait: 'Могу подождать здесь',
    howToReturn: 'Как вернуть вам находку?',
    thankYou: 'Большое спасибо!',
    whereToCollect: 'Где можно забрать?',
    onMyWay: 'Я уже в пути',
    pleaseLeaveIt: 'Пожалуйста, передайте в бюро находок',
    yes: 'Да',
    no: 'Нет',
    keepItSafe: 'Пожалуйста, присмотрите за находкой',
    canYouSendIt: 'Можете отправить мне?',
    whenToMeet: 'Когда мы можем встретиться?',
    today: 'Сегодня',
    tomorrow: 'Завтра',
    someoneWillCollect: 'Вместо меня заберёт другой человек',
    gotItBack: 'Пропажа снова у меня. Большое спасибо!',
  },
  states: {
    withMe: 'У нашедшего',
    handedIn: 'Находка передана',
    leftThere: 'Находка оставлена на месте',
  },
  statements: {
    withMe: 'Находка у меня',
    handedIn: 'Находка передана',
    leftThere: 'Находка осталась на месте',
  },
  placeKinds: {
    airport: 'Бюро находок аэропорта',
    airline: 'Стойка авиакомпании',
    station: 'Вокзал или станция',
    police: 'Полиция',
    hotel: 'Гостиница',
    shop: 'Магазин или кафе',
    school: 'Школа',
    vet: 'Ветклиника или приют',
    other: 'Другое место',
  },
  reference: 'Учётный номер',
  keptUntil: 'Забрать до',
};

export const desk: DeskPhrases = {
  request: 'Я хочу забрать свою пропажу.',
  code: 'Код на бирке',
  place: 'Место',
};
