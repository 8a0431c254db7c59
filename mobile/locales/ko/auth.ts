export const auth = {
  tagline:
    '가방, 열쇠, 반려동물을 위한 QR 태그. 습득자가 연락할 수 있고, 보여 줄 정보는 직접 정합니다.',
  email: '이메일',
  emailPlaceholder: 'name@example.com',
  send: '이메일로 링크 받기',
  note: '비밀번호가 필요 없습니다. 처음 로그인하면 계정이 만들어집니다.',
  terminal: '이 서버는 이메일을 보내지 않고 터미널에 출력합니다.',
  signIn: '로그인',
  otherEmail: '다른 이메일 사용',
  openInApp: '앱에서 열기',
  sent: {
    smtp: '이메일을 확인하세요',
    terminal: '터미널을 확인하세요',
    body: '%{email} 주소로 보낸 이메일의 링크를 열거나 여기에 코드를 입력하세요. 10분 동안 한 번만 사용할 수 있습니다.',
  },
  code: {
    label: '8자리 코드',
    sentTo: '%{email} 주소로 보낸 이메일의 코드를 입력하세요. 10분 동안 유효합니다.',
    again: '이메일 다시 보내기',
    sentAgain: '이메일을 다시 보냈습니다.',
    delayed: '메일 서버의 응답이 느려 이메일이 늦거나 오지 않을 수 있습니다.',
  },
  verify: {
    title: '로그인 마치기',
    choose: '링크는 한 번만 사용할 수 있으니 사용할 곳을 선택하세요.',
    confirm: '방금 연 링크로 이 휴대폰에서 로그인하세요.',
    browser: '이 브라우저에서 계속',
    switching:
      '%{email} 계정으로 로그인되어 있습니다. 다른 계정의 링크를 사용하면 여기서 현재 계정이 로그아웃됩니다.',
    expired: '사용할 수 없는 링크입니다',
    expiredBody: '로그인 링크는 10분 동안 한 번만 사용할 수 있습니다.',
    incomplete: '링크가 완전하지 않습니다',
    incompleteBody: '이메일의 링크 전체를 열거나 새 링크를 요청하세요.',
    newLink: '새 링크 받기',
  },
};
