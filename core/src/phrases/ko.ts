import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: '제가 찾았습니다',
    leftAtLostAndFound: '분실물 센터에 맡겼습니다',
    canWait: '여기서 기다릴 수 있습니다',
    howToReturn: '어떻게 돌려드리면 될까요?',
    thankYou: '정말 감사합니다!',
    whereToCollect: '어디로 찾으러 가면 될까요?',
    onMyWay: '지금 가고 있습니다',
    pleaseLeaveIt: '분실물 센터에 맡겨 주세요',
    yes: '네',
    no: '아니요',
    keepItSafe: '잘 맡아 주세요',
    canYouSendIt: '보내 주실 수 있나요?',
    whenToMeet: '언제 만날 수 있을까요?',
    today: '오늘',
    tomorrow: '내일',
    someoneWillCollect: '다른 사람이 대신 찾으러 갑니다',
    gotItBack: '무사히 되찾았습니다. 정말 감사합니다!',
  },
  states: {
    withMe: '발견한 분이 맡고 있음',
    handedIn: '맡김',
    leftThere: '발견한 곳에 그대로 둠',
  },
  statements: {
    withMe: '제가 맡고 있습니다',
    handedIn: '다른 곳에 맡겼습니다',
    leftThere: '발견한 곳에 그대로 두었습니다',
  },
  placeKinds: {
    airport: '공항 분실물 센터',
    airline: '항공사 카운터',
    station: '역',
    police: '경찰서',
    hotel: '호텔',
    shop: '가게·카페',
    school: '학교',
    vet: '동물병원·보호소',
    other: '기타 장소',
  },
  reference: '접수 번호',
  keptUntil: '찾아갈 기한',
};

export const desk: DeskPhrases = {
  request: '주인입니다. 찾으러 왔습니다.',
  code: '태그의 코드',
  place: '장소',
};
