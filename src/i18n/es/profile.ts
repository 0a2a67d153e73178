export const profile = {
  nickname: {
    label: 'Apodo (opcional)',
    tooLong: 'Tiene {{length}} caracteres. Usa {{max}} como máximo.',
  },
};
