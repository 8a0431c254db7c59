import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: '我找到了',
    leftAtLostAndFound: '我已交到失物招领处',
    canWait: '我可以在这里等',
    howToReturn: '我该怎么还给您？',
    thankYou: '非常感谢！',
    whereToCollect: '我可以去哪里领回？',
    onMyWay: '我正在赶来',
    pleaseLeaveIt: '请交到失物招领处',
    yes: '是',
    no: '否',
    keepItSafe: '请帮我照看一下',
    canYouSendIt: '可以寄给我吗？',
    whenToMeet: '我们什么时候可以见面？',
    today: '今天',
    tomorrow: '明天',
    someoneWillCollect: '会有人替我来领',
    gotItBack: '已经找回了，非常感谢！',
  },
  states: {
    withMe: '在拾到者那里',
    handedIn: '已转交',
    leftThere: '留在原处',
  },
  statements: {
    withMe: '在我这里',
    handedIn: '我已转交',
    leftThere: '我留在了原处',
  },
  placeKinds: {
    airport: '机场失物招领处',
    airline: '航空公司柜台',
    station: '车站',
    police: '警察局',
    hotel: '酒店',
    shop: '商店或咖啡馆',
    school: '学校',
    vet: '宠物医院或收容所',
    other: '其他地点',
  },
  reference: '登记编号',
  keptUntil: '领取期限',
};

export const desk: DeskPhrases = {
  request: '您好，我是失主，前来认领。',
  code: '标签上的代码',
  place: '地点',
};
