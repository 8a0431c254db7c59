export const validation = {
  required: '필수 항목입니다.',
  tooLong: '%{max}자 이내로 입력하세요. 현재 %{length}자입니다.',
  control: '제어 문자를 지우세요.',
  invisible: '보이지 않는 문자만 있습니다.',
  notAnEmail: 'name@example.com 형식의 이메일 주소를 입력하세요.',
  emailMissing: '이메일 주소를 입력하세요.',
  needsCountryCode: '+82 10 2000 0000처럼 +와 국가 번호로 시작하세요.',
  notANumber: '완전한 전화번호가 아닙니다. 숫자와 국가 번호를 확인하세요.',
  nameMissing: '물건 이름을 입력하세요.',
  staleTag: '이 태그는 연 뒤에 다른 곳에서 변경되었습니다.',
  lockedTag: '이 태그는 잠겨 있습니다. 편집하려면 업그레이드하거나 다른 태그를 삭제하세요.',
};
