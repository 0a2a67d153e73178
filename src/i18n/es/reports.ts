export const reports = {
  open: 'Avisar sobre esta respuesta',
  title: '¿Qué pasa con esta respuesta?',
  message: 'La ocultaremos para que la revise un adulto. No hiciste nada malo.',
  reasons: {
    upsetting: 'Me molestó o me asustó',
    incorrect: 'Creo que no es verdad',
    confusing: 'No la entiendo',
    other: 'Otra cosa',
  },
  hidden: {
    title: 'Respuesta oculta',
    message: 'Gracias por avisar. El adulto que te cuida podrá revisarla.',
  },
};
