export const scans = {
  title: '스캔 기록',
  recent: '스캔',
  chatStarted: '채팅 시작됨',
  noChat: '채팅 없음',
  near: '%{city} 근처',
  again: '이전과 같은 브라우저, 탭을 다시 열었을 수 있음',
  credit: 'IP 위치 정보: DB-IP',
  empty: {
    title: '아직 스캔이 없습니다',
    body: '스캔할 때마다 시간과 대략적인 도시가 여기에 표시됩니다.',
  },
};
