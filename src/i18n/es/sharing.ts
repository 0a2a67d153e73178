export const sharing = {
  title: 'Comparte lo que aprendiste',
  share: 'Compartir tarjeta',
  failed: 'No se pudo compartir la tarjeta. Inténtalo de nuevo.',
  card: {
    answer: 'Hoy aprendí',
    word: 'Mi palabra nueva',
    aiNotice: 'Respuesta de una IA',
  },
  empty: {
    title: 'Aún no hay nada que compartir',
    message: 'Toca el botón de compartir de una respuesta o una palabra para crear una tarjeta.',
    action: 'Vamos a explorar',
  },
};
