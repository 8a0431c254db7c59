export const errors = {
  code: {
    bad_input: 'O servidor não aceitou isso. Verifique e tente de novo.',
    unauthorized: 'Entre para continuar.',
    link_expired: 'Este link já não funciona. Peça um novo.',
    forbidden: 'Este servidor não permite isso.',
    sign_in_again: 'É preciso ter entrado nos últimos 10 minutos. Entre de novo primeiro.',
    plan_limit: 'Isso requer o Premium.',
    not_found: 'Isto já não existe.',
    stale_edit: 'Isto foi alterado em outro lugar depois de ser aberto.',
    chat_ended: 'Esta conversa terminou.',
    conflict: 'Isso não é possível agora.',
    rate_limited: 'Muitas tentativas. Espere um pouco e tente de novo.',
    unavailable: 'O servidor está indisponível. Tente de novo em instantes.',
    internal: 'O servidor não conseguiu fazer isso. Tente de novo.',
  },
  retryIn: {
    seconds: {
      one: '%{reason} Tente de novo em %{count} segundo.',
      other: '%{reason} Tente de novo em %{count} segundos.',
    },
    minutes: {
      one: '%{reason} Tente de novo em %{count} minuto.',
      other: '%{reason} Tente de novo em %{count} minutos.',
    },
    hours: {
      one: '%{reason} Tente de novo em %{count} hora.',
      other: '%{reason} Tente de novo em %{count} horas.',
    },
  },
  tooManySignIns: 'Muitos pedidos para entrar.',
  tooManyMessages: 'Muitas mensagens de uma vez.',
  noPurchases: 'As compras não estão disponíveis neste servidor.',
  alreadyLifetime: 'Já tem o Premium vitalício.',
  nothingToCancel: 'Uma compra vitalícia não tem renovação para cancelar.',
  privateNeedsPremium: 'O Modo privado requer o Premium.',
  oneFreeTag: 'O plano gratuito tem uma etiqueta. O Premium tem quantas precisar.',
  tooManyTags: 'Uma conta pode ter no máximo %{max} etiquetas.',
};
