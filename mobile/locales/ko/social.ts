export const social = {
  button: '%{provider} 계정으로 계속',
  failed: '%{provider} 계정으로 로그인하지 못했습니다. 다시 시도하거나 이메일 링크를 사용하세요.',
};
