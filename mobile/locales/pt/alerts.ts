export const alerts = {
  dismiss: 'Ocultar este alerta',
  channel: 'Leituras e mensagens',
  offer: 'Receba notificações de leituras e mensagens enquanto o app estiver em execução.',
  turnOn: 'Ativar notificações',
  notNow: 'Agora não',
  denied:
    'As notificações estão desativadas. As leituras ainda aparecem no histórico de cada etiqueta.',
  openSettings: 'Abrir configurações',
  title: 'Alertas',
  noteWithEmail:
    'As notificações só chegam com o app em execução. Os alertas que não vir nele são enviados por e-mail. Após cinco e-mails sobre uma etiqueta, você recebe um por hora até vê-la.',
  noteWithoutEmail:
    'Você só recebe alertas com o app em execução. As leituras e mensagens que chegarem em outros momentos ficam no app, sem nenhum aviso.',
  notifications: 'Notificações',
  permission: { granted: 'Sim', denied: 'Não', undetermined: 'Não', unavailable: 'Indisponíveis' },
  advice: {
    turnOn: 'Toque para ativar',
    system: 'Alterar nas configurações do sistema',
    browser: 'Permita-as nas configurações do navegador para este site, junto à barra de endereço.',
    unavailable: 'Este navegador não as mostra aqui. Elas precisam de um endereço HTTPS.',
  },
  email: {
    label: 'Alertas por e-mail',
    noAddress: 'A sua entrada não forneceu um e-mail verificado.',
    failing:
      'Os e-mails para %{email} não chegam, e você pode perder uma mensagem. Verifique essa caixa ou altere o seu endereço.',
    offTitle: 'Desativar os alertas por e-mail?',
    turnOff: 'Desativar',
  },
};
