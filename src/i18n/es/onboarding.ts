export const onboarding = {
  welcome: {
    tagline: 'Grandes respuestas para mentes curiosas',
    safety: {
      title: 'Cuatro controles de seguridad',
      description: 'Antes de mostrar cada respuesta.',
    },
    privacy: {
      title: 'Privacidad ante todo',
      description: 'Sin anuncios ni rastreo. No compartimos datos.',
    },
    accuracy: {
      title: 'Mejor en compañía',
      description: 'Responde una IA y puede equivocarse. Quédate cerca.',
    },
    start: 'Soy adulto. Empecemos',
  },
  nickname: {
    title: '¿Cómo se llama tu peque?',
    description: 'Basta con su nombre o un apodo. Nunca sale de este dispositivo.',
  },
  age: {
    title: '¿Qué edad tiene tu peque?',
    namedTitle: '¿Qué edad tiene {{nickname}}?',
    description: 'Lolo adapta cada respuesta a esta edad. Puedes cambiarla más tarde.',
  },
  passcode: {
    title: 'Crea tu código parental',
    keep: 'Mantener el código que elegí',
  },
  phrase: {
    title: 'Tu frase de recuperación',
    description:
      'Estas 12 palabras restablecen tu código si lo olvidas. Después de la configuración no volverás a verlas.',
    advice: 'Anótalas en orden en un papel y guárdalo donde tu peque no lo encuentre.',
    next: 'Ya las anoté',
  },
  confirmation: {
    title: 'Comprueba tu copia',
    description: 'Escribe estas 3 palabras de la frase que anotaste.',
    label: 'Palabra {{position}}',
    empty: 'Escribe la palabra {{position}} de tu frase.',
    mismatch: 'Esa no es la palabra {{position}}. Revisa tu copia.',
    showPhrase: 'Ver las palabras otra vez',
  },
  microphone: {
    title: 'Una última cosa',
    description: 'Quien aún no escribe puede preguntar en voz alta. Es opcional.',
    cardTitle: 'Preguntas por voz',
    privacy: 'La voz se convierte en texto en este dispositivo. No se guarda ni se envía audio.',
    enable: 'Configurar micrófono',
    granted: 'El micrófono está activado',
    denied:
      'El micrófono está desactivado. Siempre se puede escribir, y podrás activarlo en los ajustes del dispositivo.',
  },
  welcomeWeek: {
    title: 'Semana de bienvenida',
    description:
      '{{welcomeLimit}} mensajes gratis al día durante 7 días; después, {{freeLimit}}. No hay nada que cancelar.',
  },
  parentAreaHint: 'Toca el candado en Inicio para ver cada pregunta y cambiar los ajustes.',
  finish: 'Terminar',
  saveFailed: 'No se pudo guardar la configuración. Libera espacio y vuelve a intentarlo.',
};
