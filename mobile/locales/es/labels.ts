export const labels = {
  title: 'Imprimir o compartir QR',
  several: {
    one: 'Imprimir %{count} etiqueta',
    other: 'Imprimir %{count} etiquetas',
  },
  tooMany:
    'Un PDF admite como máximo %{max} etiquetas. Selecciona menos e imprime el resto después.',
  language: 'Idiomas de la etiqueta impresa',
  size: 'Tamaño',
  sizes: {
    suited: 'Según cada objeto',
    luggage: 'Etiqueta de equipaje',
    sticker: 'Pegatina o etiqueta pequeña',
    keys: 'Llaves o collar',
  },
  dimensions: '%{width} × %{height} mm',
  sheet: 'Un archivo, con el nombre de cada objeto sobre su etiqueta',
  print: 'Imprimir',
  share: 'Compartir %{format}',
  download: 'Descargar %{format}',
  pdf: 'Una página con tres tamaños para recortar',
  png: 'Una etiqueta, como imagen',
  note: 'Imprime al 100 %. La etiqueta impresa no muestra nada sobre ti y sigue funcionando cuando la editas.',
  failed: 'Este dispositivo no pudo abrir la etiqueta. Inténtalo de nuevo.',
  reach: {
    localhost:
      'Quien encuentre esta etiqueta no podrá abrirla. Su dirección, %{host}, solo funciona en el equipo del servidor. Imprímela solo como prueba.',
    lan: 'Quien encuentre esta etiqueta no podrá abrirla. Su dirección, %{host}, solo funciona en tu red local. Imprímela solo como prueba.',
  },
};
