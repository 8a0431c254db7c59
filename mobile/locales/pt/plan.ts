export const plan = {
  title: 'Plano',
  free: 'Gratuito',
  freeDetail: 'Uma etiqueta, com os três modos',
  premium: 'Premium',
  premiumBy: 'Premium · %{product}',
  endsOn: 'Cancelado. O Premium dura até %{date}.',
  trialUntil: 'Teste gratuito até %{date}',
  renewsOn: 'Renova em %{date}',
  benefits: {
    tags: {
      title: 'Etiquetas ilimitadas',
      body: 'O plano gratuito tem uma. Identifique tudo o que leva.',
    },
    privateMode: {
      title: 'Modo privado',
      body: 'Quem encontrar vê só o nome do objeto e o botão de conversa, e as leituras não guardam a cidade.',
    },
  },
  choose: 'Escolha um plano',
  products: {
    monthly: {
      name: 'Mensal',
      billing: 'Renova todos os meses',
    },
    yearly: {
      name: 'Anual',
      billing: 'Renova todos os anos',
    },
    lifetime: {
      name: 'Vitalício',
      billing: 'Uma só compra, sem renovação',
    },
  },
  trial: 'Teste gratuito de %{days} dias',
  current: 'O seu plano',
  startTrial: 'Começar o teste gratuito',
  step: {
    buy: 'Obter o Premium',
    change: 'Mudar para %{product}',
    resume: 'Retomar a assinatura',
    none: 'Já tem o Premium',
  },
  changesOn: 'O tempo que já tem é mantido. O primeiro período do novo plano começa em %{date}.',
  restore: 'Restaurar compras',
  see: 'Ver o Premium',
  change: 'Mudar de plano',
  simulated: 'Neste servidor as compras são simuladas. Nada é cobrado.',
  unavailable: 'As compras não estão disponíveis neste servidor.',
  active: 'O Premium está ativo',
  nothingToRestore: 'Não há compras para restaurar.',
  lapsed: {
    ended:
      'Quando o Premium terminou, as etiquetas em Modo privado saíram dele. Os dados de contato delas foram ocultados e Perdido passou a Normal.',
    locked:
      'Todas as etiquetas menos uma estão bloqueadas. A leitura e a conversa ainda funcionam.',
    showing: 'Quem encontrar %{names} vê mais do que o nome.',
  },
  cancel: {
    later: {
      label: 'Cancelar a assinatura',
      title: 'Cancelar a sua assinatura?',
      body: 'O Premium dura até %{date}. Depois, a leitura e a conversa ainda funcionam, e quem encontrar vê o mesmo que antes.',
    },
    now: {
      label: 'Terminar o Premium agora',
      title: 'Terminar o Premium agora?',
      body: 'A leitura e a conversa ainda funcionam, e quem encontrar vê o mesmo que antes.',
    },
    locked: 'Só “%{editable}”, a última que guardou, continua editável. Isto bloqueia %{names}.',
    private:
      'O Modo privado é desativado em %{names}. Para que só o nome apareça, todos os dados de contato são ocultados e Perdido passa a Normal. As leituras vão guardar uma cidade.',
    keep: 'Manter o Premium',
  },
};
