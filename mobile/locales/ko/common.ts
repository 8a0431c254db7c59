export const common = {
  appName: 'QR Luggage Tag',
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  dismiss: '숨기기',
  done: '완료',
  save: '저장',
  retry: '다시 시도',
  loading: '불러오는 중',
  offline: '오프라인입니다. 다시 시도하세요',
  loadFailed: '불러오지 못했습니다',
  list: '%{most} 및 %{last}',
  listSeparator: ', ',
  quoted: '“%{text}”',
  unknownCity: '알 수 없는 도시',
  time: {
    now: '방금',
    today: '오늘',
    yesterday: '어제',
    minutes: {
      other: '%{count}분 전',
    },
    hours: {
      other: '%{count}시간 전',
    },
    days: {
      other: '%{count}일 전',
    },
  },
  crash: {
    title: '문제가 발생했습니다',
    body: '태그는 계속 작동하며 습득자도 계속 메시지를 보낼 수 있습니다.',
  },
  language: {
    title: '언어',
    device: '기기 언어와 동일(%{name})',
    note: '이메일도 이 언어로 발송됩니다.',
    notLoaded: '언어를 불러오지 못했습니다. 연결을 확인하고 다시 시도하세요.',
  },
  notFound: {
    title: '아무것도 없습니다',
    body: '존재하지 않는 페이지입니다.',
    home: '내 태그로 이동',
  },
  counter: '%{length}/%{max}',
};
