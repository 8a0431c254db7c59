import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: '見つけました',
    leftAtLostAndFound: '遺失物窓口に届けました',
    canWait: 'ここで待てます',
    howToReturn: 'どうやってお返しすればよいですか？',
    thankYou: '本当にありがとうございます！',
    whereToCollect: 'どこで引き取れますか？',
    onMyWay: '今向かっています',
    pleaseLeaveIt: '遺失物窓口に届けてください',
    yes: 'はい',
    no: 'いいえ',
    keepItSafe: 'そのまま預かってください',
    canYouSendIt: '送っていただけますか？',
    whenToMeet: 'いつお会いできますか？',
    today: '今日',
    tomorrow: '明日',
    someoneWillCollect: '代わりの者が引き取りに行きます',
    gotItBack: '無事に戻りました。本当にありがとうございます！',
  },
  states: {
    withMe: '見つけた方が預かり中',
    handedIn: '届け済み',
    leftThere: '見つけた場所のまま',
  },
  statements: {
    withMe: '私が預かっています',
    handedIn: '窓口などに届けました',
    leftThere: '見つけた場所のままです',
  },
  placeKinds: {
    airport: '空港の遺失物窓口',
    airline: '航空会社のカウンター',
    station: '駅',
    police: '警察・交番',
    hotel: 'ホテル',
    shop: 'お店・カフェ',
    school: '学校',
    vet: '動物病院・保護施設',
    other: 'その他の場所',
  },
  reference: '受付番号',
  keptUntil: '預かり期限',
};

export const desk: DeskPhrases = {
  request: '引き取りに来ました。',
  code: 'タグのコード',
  place: '場所',
};
