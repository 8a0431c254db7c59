export const alerts = {
  dismiss: '이 알림 숨기기',
  channel: '스캔 및 메시지',
  offer: '앱이 실행 중일 때 스캔과 메시지의 푸시 알림을 받으세요.',
  turnOn: '푸시 알림 켜기',
  notNow: '나중에',
  denied: '푸시 알림이 꺼져 있습니다. 스캔은 각 태그의 기록에 계속 표시됩니다.',
  openSettings: '설정 열기',
  title: '알림',
  noteWithEmail:
    '푸시 알림은 앱이 실행 중일 때만 옵니다. 앱에서 보지 못한 알림은 이메일로 보냅니다. 한 태그에 대해 다섯 통을 보낸 뒤에는 그 태그를 확인할 때까지 한 시간에 한 통만 보냅니다.',
  noteWithoutEmail:
    '알림은 앱이 실행 중일 때만 옵니다. 그 밖의 시간에 온 스캔과 메시지는 앱에 남지만 따로 알려 드리지 않습니다.',
  notifications: '푸시 알림',
  permission: { granted: '켜짐', denied: '꺼짐', undetermined: '꺼짐', unavailable: '사용 불가' },
  advice: {
    turnOn: '눌러서 켜기',
    system: '시스템 설정에서 변경',
    browser: '주소창 옆에 있는 브라우저의 사이트 설정에서 허용하세요.',
    unavailable: '이 브라우저는 여기에서 알림을 표시하지 않습니다. HTTPS 주소가 필요합니다.',
  },
  email: {
    label: '이메일 알림',
    noAddress: '로그인할 때 인증된 이메일 주소를 받지 못했습니다.',
    failing:
      '%{email} 주소로 이메일이 전달되지 않아 습득자의 연락을 놓칠 수 있습니다. 메일함을 확인하거나 주소를 변경하세요.',
    offTitle: '이메일 알림을 끌까요?',
    turnOff: '끄기',
  },
};
