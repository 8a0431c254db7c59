export const settings = {
  title: 'Configurações',
  account: 'Conta',
  alias: 'Nome',
  aliasAside: 'quem encontrar nunca o vê',
  aliasPlaceholder: 'Como prefere ser chamado',
  saveAlias: 'Guardar nome',
  aliasSaved: 'Nome guardado',
  signedInAs: 'Sessão iniciada como',
  credits: 'Dados das cidades',
  geoNames: 'Nomes de cidades do GeoNames',
  licence: 'Ambos são usados sob a licença CC BY 4.0.',
  signOut: {
    label: 'Sair',
    title: 'Sair?',
    body: 'As suas etiquetas continuam a funcionar. Este dispositivo esquece as etiquetas e as mensagens que ainda não enviou.',
  },
  devices: {
    title: 'Dispositivos com sessão iniciada',
    note: 'Se perder o telefone, entre em outro dispositivo e encerre aqui a sessão do telefone.',
    app: 'App para %{system}',
    browser: '%{browser} no %{system}',
    unknown: 'Dispositivo desconhecido',
    current: 'Este dispositivo',
    lastUsed: 'Último uso: %{time}',
    signOutOthers: 'Sair de todos os outros dispositivos',
    single: {
      title: 'Sair de “%{device}”?',
      body: 'Esse dispositivo perde o acesso à sua conta até alguém voltar a entrar nele.',
      done: 'Sessão encerrada no dispositivo',
    },
    others: {
      title: 'Sair de todos os outros dispositivos?',
      body: 'Só este dispositivo mantém a sessão. As suas etiquetas continuam a funcionar.',
      done: 'Sessão encerrada nos outros dispositivos',
    },
  },
  fresh: {
    title: 'Confirmar a sua identidade',
    why: 'Primeiro entre mais uma vez, para que alguém que só encontrou o seu dispositivo não possa fazer isto.',
    send: 'Receber um código por e-mail',
    confirm: 'Confirmar',
    otherAccount: 'Essa entrada foi de outra conta. Tente de novo com esta.',
  },
  email: {
    change: 'Alterar e-mail',
    add: 'Adicionar e-mail',
    missing:
      'A sua conta não tem e-mail, por isso nenhum alerta chega enquanto o app está fechado.',
    purpose:
      'Os links de entrada e os alertas vão para o e-mail da sua conta. Quem encontrar um objeto nunca o vê.',
    new: 'Novo e-mail',
    send: 'Enviar um código para este endereço',
    confirm: 'Confirmar este endereço',
    done: 'E-mail confirmado',
    doneBody: 'A sua conta agora usa %{email}.',
  },
  deletion: {
    label: 'Apagar conta',
    effect:
      'As suas etiquetas, leituras, conversas e dados de contato são apagados para sempre. Todas as etiquetas impressas deixam de funcionar.',
    question: 'Apagar a sua conta?',
    final: 'Não é possível interromper nem desfazer.',
    running: {
      title: 'Eliminação da conta em curso…',
      body: 'O resultado vai aparecer aqui.',
    },
    deleted: {
      title: 'A sua conta foi apagada',
      body: 'As suas etiquetas impressas já não funcionam, e a sessão foi encerrada em todos os seus dispositivos.',
    },
    signedOut: {
      title: 'A sua conta não foi apagada',
      body: 'A sessão deste dispositivo tinha sido encerrada. Entre e tente de novo.',
    },
    notFresh: {
      title: 'A sua conta não foi apagada',
      body: 'Entrou há mais de 10 minutos.',
    },
    unknown: {
      title: 'A eliminação não está confirmada',
      body: 'O servidor não informou se a sua conta foi apagada. Tente de novo para concluir a eliminação.',
    },
  },
};
