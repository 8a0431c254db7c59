export const social = {
  button: '%{provider} で続ける',
  failed:
    '%{provider} でログインできませんでした。もう一度試すか、メールのリンクを使ってください。',
};
