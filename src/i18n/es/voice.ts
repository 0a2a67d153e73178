export const voice = {
  title: 'Pregunta con tu voz',
  listening: 'Lolo te escucha…',
  heard: 'Lolo escuchó:',
  prompt: 'Di tu pregunta',
  retry: 'Repetir',
  send: 'Enviar',
  typeInstead: 'Mejor escribo',
  tooLong: '¡Qué larga! Prueba con una pregunta más corta.',
  offline: 'Sin conexión. Podrás enviarla cuando vuelva.',
  downloadStarted: 'La descarga comenzó. Vuelve a probar el micrófono en unos minutos.',
  notices: {
    ended: {
      title: 'Lolo no escuchó nada',
      message: 'Toca el botón verde y habla un poco más fuerte.',
    },
    failed: {
      title: 'El micrófono no funcionó',
      message: 'Toca el botón verde para intentarlo otra vez.',
    },
    modelMissing: {
      title: 'Este idioma necesita una descarga',
      message: 'Un adulto puede añadirlo, para que tu voz nunca salga de este dispositivo.',
    },
    unsupported: {
      title: 'Aquí no se puede usar la voz',
      message:
        'Este dispositivo no entiende este idioma por sí solo, y Lolo nunca envía tu voz. Puedes escribir.',
    },
  },
  permission: {
    openSettings: 'Abrir los ajustes',
    microphone: {
      title: 'Lolo necesita el micrófono',
      undetermined:
        'Un adulto puede activarlo para que preguntes en voz alta. Tu voz no sale de este dispositivo.',
      denied:
        'Está desactivado, así que Lolo no puede oír tu pregunta. Un adulto puede activarlo en los ajustes.',
    },
    camera: {
      title: 'Lolo necesita la cámara',
      undetermined: 'Un adulto puede activarla para que preguntes sobre lo que ves.',
      denied:
        'Está desactivada, así que no puedes tomar fotos. Un adulto puede activarla en los ajustes.',
    },
  },
};
