export const household = {
  call: {
    found: 'Encontrou?',
    scan: 'Leia o QR para falar com o dono',
    short: 'Achou? Leia o QR',
  },
  sheet: {
    title: 'As suas etiquetas QR',
    cut: 'Imprima a 100% (tamanho real) e recorte pelas marcas. O nome de cada item está acima da sua etiqueta.',
    fold: 'Dobre a etiqueta de bagagem pela linha tracejada e fure as duas metades.',
    cover:
      'Cubra cada etiqueta com fita transparente ou plastifique-a e leia o QR uma vez para conferir.',
  },
  lapse: {
    subject: 'O Premium terminou',
    ended:
      'A sua conta do QR Luggage Tag está agora no plano gratuito. A leitura e a conversa ainda funcionam em todas as etiquetas, e quem as encontrar vê o mesmo que antes.',
    private:
      'O Modo privado foi desativado em %{names}. Para que só o nome continue visível, todos os dados de contato foram ocultados e Perdido passou a Normal. Os seus textos foram mantidos. As leituras agora guardam uma cidade.',
    locked:
      'No plano gratuito, só é possível editar “%{editable}”. Agora com bloqueio: %{names}. Ainda pode imprimir ou apagar uma etiqueta bloqueada e ocultar os dados dela.',
    name: '“%{name}”',
    more: 'mais %{count}',
  },
};
