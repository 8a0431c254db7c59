export const household = {
  call: {
    found: '¿Lo has encontrado?',
    scan: 'Escanea y escribe al propietario',
    short: '¿Perdido? Escanéame',
  },
  sheet: {
    title: 'Tus etiquetas QR',
    cut: 'Imprime al 100 % (tamaño real) y recorta por las marcas. El nombre de cada objeto está encima de su etiqueta.',
    fold: 'Dobla la etiqueta de equipaje por la línea discontinua y perfora las dos mitades.',
    cover:
      'Cubre cada etiqueta con cinta transparente o plastifícala, y escanéala una vez para comprobarla.',
  },
  lapse: {
    subject: 'Premium ha terminado',
    ended:
      'Tu cuenta de QR Luggage Tag tiene ahora el plan gratis. Todas tus etiquetas siguen permitiendo escanear y chatear, y quien las encuentre ve lo mismo que antes.',
    private:
      'El Modo privado se ha desactivado en %{names}. Para que siga viéndose solo el nombre, ahí se han ocultado todos los datos de contacto y Perdido ha pasado a Normal. Tus textos se conservan. Ahora los escaneos registran una ciudad.',
    locked:
      'Con el plan gratis solo se puede editar «%{editable}». Se ha bloqueado: %{names}. Aún puedes imprimir o eliminar una etiqueta bloqueada y ocultar sus datos.',
    name: '«%{name}»',
    more: '%{count} más',
  },
};
