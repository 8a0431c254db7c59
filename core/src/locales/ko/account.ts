export const account = {
  mail: {
    subject: 'QR Luggage Tag 로그인',
    body: '로그인을 요청한 화면에 이 코드를 입력하거나 링크를 여세요.',
    button: '로그인',
  },
  newAddress: {
    subject: 'QR Luggage Tag 이메일 확인',
    body: '이 주소를 계정에 사용하려면 앱에 이 코드를 입력하세요.',
  },
  codeNote:
    '10분 동안 한 번만 사용할 수 있습니다. 습득자를 포함해 누구에게도 알려 주지 마세요. 요청한 적이 없다면 이 이메일을 무시하세요.',
  oldAddress: {
    subject: 'QR Luggage Tag 이메일이 변경되었습니다',
    body: '이제 계정의 이메일은 %{email}입니다. 이전 주소로는 로그인할 수 없고 알림도 가지 않습니다.',
    advice: '직접 변경하지 않았다면 즉시 %{server} 운영자에게 알리세요.',
  },
  codeLength: '코드는 8자리 숫자입니다.',
  wrongCode: '코드가 맞지 않습니다. 이메일을 확인하고 다시 시도하세요.',
  codeExpired: '이 코드는 더 이상 사용할 수 없습니다. 이메일을 다시 요청하세요.',
  addressRefused: '이 주소로는 이메일을 보낼 수 없습니다. 주소를 확인하세요.',
  mailFailed: '이메일을 보내지 못했습니다. 잠시 후 다시 시도하세요.',
  sameAddress: '이미 내 계정에서 사용 중인 주소입니다.',
  addressTaken: '다른 계정에서 사용 중인 주소입니다.',
  deleted: '삭제된 계정입니다.',
  notAllowed: '이 서버는 초대된 이메일 주소에만 계정을 제공합니다.',
};
