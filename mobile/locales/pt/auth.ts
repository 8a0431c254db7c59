export const auth = {
  tagline:
    'Uma etiqueta QR para a mala, as chaves ou o animal de estimação. Quem encontrar pode falar com você, e você escolhe o que mostra.',
  email: 'E-mail',
  emailPlaceholder: 'nome@example.com',
  send: 'Receber um link por e-mail',
  note: 'Sem senha. A conta é criada na primeira vez que entrar.',
  terminal: 'Este servidor não envia e-mails. Mostra cada um no seu terminal.',
  signIn: 'Entrar',
  otherEmail: 'Usar outro e-mail',
  openInApp: 'Abrir no app',
  sent: {
    smtp: 'Veja o seu e-mail',
    terminal: 'Veja o terminal',
    body: 'Abra o link do e-mail enviado para %{email}, ou digite aqui o código. Valem uma só vez, por 10 minutos.',
  },
  code: {
    label: 'Código de 8 dígitos',
    sentTo: 'Digite o código do e-mail enviado para %{email}. Vale por 10 minutos.',
    again: 'Enviar outro e-mail',
    sentAgain: 'Outro e-mail está a caminho.',
    delayed:
      'O servidor de e-mail demora a responder, por isso o e-mail pode chegar tarde ou não chegar.',
  },
  verify: {
    title: 'Concluir a entrada',
    choose: 'O link vale uma só vez, por isso escolha onde usar.',
    confirm: 'Entre neste telefone com o link que abriu.',
    browser: 'Continuar neste navegador',
    switching: 'A sessão atual é de %{email}. Um link de outra conta encerra essa sessão aqui.',
    expired: 'Este link já não funciona',
    expiredBody: 'Um link de entrada vale uma só vez, por 10 minutos.',
    incomplete: 'Este link está incompleto',
    incompleteBody: 'Abra o link inteiro do e-mail, ou peça um novo.',
    newLink: 'Pedir um novo link',
  },
};
