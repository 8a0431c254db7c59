export const errors = {
  code: {
    bad_input: '서버가 받아들이지 않았습니다. 내용을 확인하고 다시 시도하세요.',
    unauthorized: '계속하려면 로그인하세요.',
    link_expired: '이 링크는 더 이상 사용할 수 없습니다. 새 링크를 요청하세요.',
    forbidden: '이 서버에서는 허용되지 않습니다.',
    sign_in_again: '최근 10분 이내의 로그인이 필요합니다. 먼저 다시 로그인하세요.',
    plan_limit: 'Premium이 필요합니다.',
    not_found: '더 이상 존재하지 않습니다.',
    stale_edit: '연 뒤에 다른 곳에서 변경되었습니다.',
    chat_ended: '이 채팅은 종료되었습니다.',
    conflict: '지금은 할 수 없습니다.',
    rate_limited: '시도 횟수가 너무 많습니다. 잠시 후 다시 시도하세요.',
    unavailable: '서버를 사용할 수 없습니다. 잠시 후 다시 시도하세요.',
    internal: '서버에서 처리하지 못했습니다. 다시 시도하세요.',
  },
  retryIn: {
    seconds: {
      other: '%{reason} %{count}초 후에 다시 시도하세요.',
    },
    minutes: {
      other: '%{reason} %{count}분 후에 다시 시도하세요.',
    },
    hours: {
      other: '%{reason} %{count}시간 후에 다시 시도하세요.',
    },
  },
  tooManySignIns: '로그인 요청이 너무 많습니다.',
  tooManyMessages: '한꺼번에 보낸 메시지가 너무 많습니다.',
  noPurchases: '이 서버에서는 구매할 수 없습니다.',
  alreadyLifetime: '이미 평생 Premium을 이용 중입니다.',
  nothingToCancel: '평생 이용권에는 취소할 갱신이 없습니다.',
  privateNeedsPremium: '비공개 모드에는 Premium이 필요합니다.',
  oneFreeTag: '무료 요금제의 태그는 1개입니다. Premium에서는 필요한 만큼 만들 수 있습니다.',
  tooManyTags: '한 계정의 태그는 최대 %{max}개입니다.',
};
