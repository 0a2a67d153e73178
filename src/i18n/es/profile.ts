export const profile = {
  nickname: {
    label: 'Apodo (opcional)',
    tooLong: 'Usa {{max}} caracteres como máximo.',
  },
};
