export const labels = {
  title: 'Imprimir ou enviar o QR',
  several: {
    one: 'Imprimir %{count} etiqueta',
    other: 'Imprimir %{count} etiquetas',
  },
  tooMany: 'Um PDF tem no máximo %{max} etiquetas. Selecione menos e imprima o resto depois.',
  language: 'Idiomas da etiqueta impressa',
  size: 'Tamanho',
  sizes: {
    suited: 'Adequado a cada objeto',
    luggage: 'Etiqueta de bagagem',
    sticker: 'Adesivo ou etiqueta pequena',
    keys: 'Chaves ou coleira',
  },
  dimensions: '%{width} × %{height} mm',
  sheet: 'Um documento, com o nome de cada objeto acima da etiqueta',
  print: 'Imprimir',
  share: 'Enviar %{format}',
  download: 'Transferir %{format}',
  pdf: 'Uma página com três tamanhos para recortar',
  png: 'Uma etiqueta, como imagem',
  note: 'Imprima a 100%. A etiqueta impressa não mostra nada sobre você e continua válida depois de a editar.',
  failed: 'Este dispositivo não conseguiu abrir a etiqueta. Tente de novo.',
  reach: {
    localhost:
      'Quem encontrar esta etiqueta não conseguirá abri-la. O endereço, %{host}, só funciona no computador do servidor. Imprima apenas como teste.',
    lan: 'Quem encontrar esta etiqueta não conseguirá abri-la. O endereço, %{host}, só funciona na sua rede local. Imprima apenas como teste.',
  },
};
