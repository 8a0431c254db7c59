export const social = {
  button: 'المتابعة عبر %{provider}',
  failed: 'تعذر تسجيل الدخول عبر %{provider}. حاول مجددًا أو استخدم رابطًا بالبريد.',
};
