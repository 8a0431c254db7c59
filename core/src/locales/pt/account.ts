export const account = {
  mail: {
    subject: 'Entrar no QR Luggage Tag',
    body: 'Digite este código onde pediu para entrar, ou abra o link.',
    button: 'Entrar',
  },
  newAddress: {
    subject: 'Confirme o seu e-mail para o QR Luggage Tag',
    body: 'Digite este código no app para usar este endereço na sua conta.',
  },
  codeNote:
    'Vale uma só vez, por 10 minutos. Não o passe a ninguém, nem a quem encontrou o seu objeto. Se não o pediu, ignore este e-mail.',
  oldAddress: {
    subject: 'O seu e-mail do QR Luggage Tag foi alterado',
    body: 'A sua conta agora usa %{email}. O endereço anterior já não serve para entrar nem recebe os alertas.',
    advice: 'Se não fez esta alteração, avise imediatamente quem administra %{server}.',
  },
  codeLength: 'O código tem 8 dígitos.',
  wrongCode: 'Esse não é o código. Confira o e-mail e tente de novo.',
  codeExpired: 'Este código já não funciona. Peça outro e-mail.',
  addressRefused: 'Não é possível entregar e-mails aí. Confira o endereço.',
  mailFailed: 'Não foi possível enviar o e-mail. Tente de novo daqui a pouco.',
  sameAddress: 'A sua conta já usa este endereço.',
  addressTaken: 'Outra conta já usa este endereço.',
  deleted: 'Esta conta foi apagada.',
  notAllowed: 'Este servidor só cria contas para endereços de e-mail convidados.',
};
