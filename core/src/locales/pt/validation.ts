export const validation = {
  required: 'Este campo é obrigatório.',
  tooLong: 'Use no máximo %{max} caracteres. Aqui há %{length}.',
  control: 'Remova os caracteres de controle deste texto.',
  invisible: 'Contém apenas caracteres invisíveis.',
  notAnEmail: 'Digite um e-mail como name@example.com.',
  emailMissing: 'Digite o seu e-mail.',
  needsCountryCode: 'Comece com + e o código do país, como em +351 912 345 678.',
  notANumber: 'Não é um número completo. Verifique os dígitos e o código do país.',
  nameMissing: 'Dê um nome ao objeto.',
  staleTag: 'Esta etiqueta foi alterada em outro lugar desde que a abriu.',
  lockedTag:
    'Esta etiqueta está bloqueada. Para editar, mude para o Premium ou apague as outras etiquetas.',
};
