export const validation = {
  required: '入力が必要です。',
  tooLong: '%{max}文字以内にしてください。現在%{length}文字です。',
  control: '制御文字を削除してください。',
  invisible: '見えない文字しか入っていません。',
  notAnEmail: 'name@example.com のようなメールアドレスを入力してください。',
  emailMissing: 'メールアドレスを入力してください。',
  needsCountryCode: '+81 90 1234 5678 のように、+と国番号から入力してください。',
  notANumber: '電話番号が完全ではありません。数字と国番号を確認してください。',
  nameMissing: '持ち物の名前を入力してください。',
  staleTag: 'このタグは、開いたあとにほかの場所で変更されました。',
  lockedTag:
    'このタグはロックされています。編集するには、アップグレードするかほかのタグを削除してください。',
};
