import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: 'عثرت على ما فقدته',
    leftAtLostAndFound: 'تركته في مكتب المفقودات',
    canWait: 'يمكنني الانتظار هنا',
    howToReturn: 'كيف يمكنني إعادته؟',
    thankYou: 'شكرًا جزيلًا!',
    whereToCollect: 'أين يمكنني استلامه؟',
    onMyWay: 'أنا في الطريق',
    pleaseLeaveIt: 'من فضلك اتركه في مكتب المفقودات',
    yes: 'نعم',
    no: 'لا',
    keepItSafe: 'من فضلك حافظ عليه',
    canYouSendIt: 'هل يمكنك إرساله؟',
    whenToMeet: 'متى يمكننا أن نلتقي؟',
    today: 'اليوم',
    tomorrow: 'غدًا',
    someoneWillCollect: 'سيستلمه شخص نيابةً عني',
    gotItBack: 'لقد استعدته. شكرًا جزيلًا!',
  },
  states: {
    withMe: 'مع من عثر عليه',
    handedIn: 'تم تسليمه',
    leftThere: 'تُرك في مكانه',
  },
  statements: {
    withMe: 'إنه معي',
    handedIn: 'سلّمته إلى جهة',
    leftThere: 'تركته في مكانه',
  },
  placeKinds: {
    airport: 'مفقودات المطار',
    airline: 'مكتب شركة الطيران',
    station: 'محطة',
    police: 'الشرطة',
    hotel: 'فندق',
    shop: 'متجر أو مقهى',
    school: 'مدرسة',
    vet: 'عيادة بيطرية أو ملجأ',
    other: 'مكان آخر',
  },
  reference: 'الرقم المرجعي',
  keptUntil: 'آخر موعد للاستلام',
};

export const desk: DeskPhrases = {
  request: 'جئت لاستلام ما فقدته.',
  code: 'الرمز على البطاقة',
  place: 'المكان',
};
