export const validation = {
  required: 'Este dato es obligatorio.',
  tooLong: 'Usa como máximo %{max} caracteres. Hay %{length}.',
  control: 'Quita los caracteres de control de este texto.',
  invisible: 'Solo contiene caracteres invisibles.',
  notAnEmail: 'Escribe un correo como name@example.com.',
  emailMissing: 'Escribe tu correo.',
  needsCountryCode: 'Empieza por + y el prefijo del país, como en +34 612 34 56 78.',
  notANumber: 'No es un número completo. Revisa los dígitos y el prefijo del país.',
  nameMissing: 'Ponle un nombre al objeto.',
  staleTag: 'Esta etiqueta se cambió en otro lugar desde que la abriste.',
  lockedTag:
    'Esta etiqueta está bloqueada. Para editarla, pasa a Premium o elimina tus otras etiquetas.',
};
