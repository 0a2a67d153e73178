export const history = {
  title: 'Historial',
  search: 'Buscar en el historial',
  searchPlaceholder: 'Buscar',
  filters: { all: 'Todo', support: 'Apoyo', blocked: 'Bloqueos', reported: 'Reportes' },
  answer: 'Respuesta de Lolo',
  lookup: 'Palabra buscada',
  photo: 'Foto de tu peque',
  hiddenPhoto: 'Con una foto, oculta hasta que pase el control de seguridad',
  picture: 'Imagen de la respuesta',
  unanswered: 'Aún sin respuesta',
  deleted: 'De un chat borrado',
  whatToDo: 'Qué hacer ahora',
  readTips: 'Consejos para empezar',
  showAll: 'Ver todas las preguntas',
  pageFailed: 'No se cargaron las preguntas anteriores.',
  reasons: {
    support: {
      title: 'Tu peque podría necesitar apoyo',
      advice:
        'Lolo mostró un mensaje de apoyo y sugirió acudir a un adulto de confianza. Busca un momento tranquilo y prueba: “¿Cómo te sientes? No hiciste nada malo”.',
    },
    unsuitable: {
      title: 'Bloqueada: no es para su edad',
      advice:
        'La curiosidad es normal. Prueba: “¿Dónde oíste hablar de eso? Siempre puedes preguntarme”.',
    },
    personalInfo: {
      title: 'Bloqueada: datos personales',
      advice:
        'Explícale qué datos son privados. Prueba: “Nuestra dirección y nuestro teléfono son solo para gente que conocemos”.',
    },
    photo: {
      title: 'Bloqueada: la foto no pasó el control de seguridad',
      advice: 'La foto se borró. Prueba: “¿Qué querías saber? Vamos a averiguarlo”.',
    },
    upsetting: {
      title: 'Reportada: le hizo sentir mal',
      advice: 'Tu peque ya no ve la respuesta. Prueba: “Gracias por avisar. ¿Qué te molestó?”.',
    },
    incorrect: {
      title: 'Reportada: parece incorrecta',
      advice: 'La IA se equivoca a veces. Prueba: “¡Bien pensado! ¿Cómo podríamos comprobarlo?”.',
    },
    confusing: {
      title: 'Reportada: no se entiende',
      advice: 'Si pasa a menudo, elige una edad menor. Prueba: “¿Qué parte fue difícil?”.',
    },
    other: {
      title: 'Reportada por tu peque',
      advice: 'Tu peque ya no ve la respuesta. Prueba: “¿Qué fue lo que no te gustó?”.',
    },
  },
  empty: {
    all: {
      title: 'Aún no hay preguntas',
      message: 'Todo lo que pregunte tu peque aparecerá aquí, con la respuesta de Lolo.',
    },
    search: {
      title: 'Sin resultados',
      message: 'Prueba con menos palabras o en el idioma de la pregunta.',
    },
    support: {
      title: 'No hay mensajes de apoyo',
      message: 'Si tu peque escribe que sufre daño, acoso o peligro, aparecerá aquí.',
    },
    blocked: {
      title: 'No se ha bloqueado nada',
      message: 'Aquí aparecerán las preguntas que detenga un control de seguridad.',
    },
    reported: {
      title: 'No se ha reportado nada',
      message: 'Aquí aparecerán las respuestas que marque tu peque.',
    },
  },
};
