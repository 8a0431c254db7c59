import type { DeskPhrases, Phrases } from './types';

export const phrases: Phrases = {
  quickReplies: {
    foundIt: 'Tôi đã tìm thấy rồi',
    leftAtLostAndFound: 'Tôi đã gửi ở quầy đồ thất lạc',
    canWait: 'Tôi có thể đợi ở đây',
    howToReturn: 'Tôi trả lại bằng cách nào?',
    thankYou: 'Cảm ơn bạn rất nhiều!',
    whereToCollect: 'Tôi có thể nhận lại ở đâu?',
    onMyWay: 'Tôi đang trên đường đến',
    pleaseLeaveIt: 'Vui lòng gửi ở quầy đồ thất lạc',
    yes: 'Vâng',
    no: 'Không',
    keepItSafe: 'Nhờ bạn trông giúp tôi',
    canYouSendIt: 'Bạn có thể gửi cho tôi không?',
    whenToMeet: 'Khi nào chúng ta có thể gặp?',
    today: 'Hôm nay',
    tomorrow: 'Ngày mai',
    someoneWillCollect: 'Sẽ có người đến nhận thay tôi',
    gotItBack: 'Tôi đã nhận lại rồi. Cảm ơn bạn rất nhiều!',
  },
  states: {
    withMe: 'Người tìm thấy đang giữ',
    handedIn: 'Đã giao lại',
    leftThere: 'Để nguyên chỗ cũ',
  },
  statements: {
    withMe: 'Tôi đang giữ',
    handedIn: 'Tôi đã giao lại',
    leftThere: 'Tôi để nguyên chỗ cũ',
  },
  placeKinds: {
    airport: 'Quầy đồ thất lạc sân bay',
    airline: 'Quầy hãng hàng không',
    station: 'Nhà ga',
    police: 'Công an',
    hotel: 'Khách sạn',
    shop: 'Cửa hàng hoặc quán cà phê',
    school: 'Trường học',
    vet: 'Thú y hoặc trạm cứu hộ',
    other: 'Nơi khác',
  },
  reference: 'Số tiếp nhận',
  keptUntil: 'Giữ đến',
};

export const desk: DeskPhrases = {
  request: 'Tôi là chủ, tôi đến để nhận lại.',
  code: 'Mã trên thẻ',
  place: 'Địa điểm',
};
