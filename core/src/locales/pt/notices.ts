export const notices = {
  scan: 'A sua etiqueta “%{name}” foi lida em %{city}',
  scanWithoutCity: 'A sua etiqueta “%{name}” foi lida numa cidade desconhecida',
  message: 'Nova mensagem sobre “%{name}”',
  cityIsAGuess: 'A cidade é estimada pela rede de quem encontrou e pode ficar muito longe.',
  alert: {
    severalFinders: 'Mais de uma pessoa escreveu.',
    sameBrowser:
      'A última leitura veio de um navegador que já tinha lido a etiqueta. Pode ser apenas uma página reaberta.',
    openChat: 'Ler a mensagem',
    openTag: 'Abrir a etiqueta',
    slowsDown:
      'Até ver esta etiqueta no app, você recebe no máximo um e-mail por hora sobre ela. A primeira mensagem de uma nova pessoa ainda chega de imediato.',
    turnOff: 'Pode desativar estes e-mails nas Configurações.',
  },
  reply: {
    subject: 'O dono respondeu',
    body: 'Você leu a etiqueta de algo que encontrou e pediu para saber quando o dono respondesse.',
    read: 'Ler a resposta',
    privacy:
      'O dono nunca vê o seu endereço. Não encaminhe este e-mail: o link abre a sua conversa.',
    stop: 'Parar estes e-mails',
  },
};
