export const passcode = {
  keypad: {
    deleteDigit: 'Borrar dígito',
    progress: '{{current}} de {{total}} dígitos escritos',
  },
  gate: {
    title: 'Solo para adultos',
    instruction: 'Escribe tu código de 4 dígitos',
    reasons: {
      threadLimit: 'Tu lista de chats está llena. Pide más espacio a un adulto.',
      premiumFeature: 'Pregunta a un adulto por esta función.',
      share: 'Pregunta a un adulto antes de compartir.',
      permission: 'Pide a un adulto que lo active.',
    },
    wrongPasscode_one: 'Código incorrecto. Queda {{count}} intento.',
    wrongPasscode_other: 'Código incorrecto. Quedan {{count}} intentos.',
    lockedOut: 'Demasiados intentos fallidos',
    countdown: 'Reintenta en {{time}}',
    forgot: '¿Lo olvidaste?',
    deleteThread: 'Mejor borrar un chat',
    missingTitle: 'Este dispositivo no tiene un código guardado',
  },
  create: {
    instruction: 'Elige 4 dígitos que tu peque no adivine',
    repeatTitle: 'Escríbelo otra vez',
    repeatInstruction: 'Repite los 4 dígitos para confirmar',
    mismatch: 'No coinciden. Empieza de nuevo.',
    startOver: 'Empezar de nuevo',
  },
  change: {
    title: 'Cambiar el código',
    heading: 'Código nuevo',
    saved: 'Código cambiado. Tu frase de recuperación sigue siendo la misma.',
  },
  recovery: {
    title: '¿Olvidaste tu código?',
    description:
      'Escribe en orden las 12 palabras que anotaste al configurar la app. No importan las mayúsculas, las tildes ni las comas.',
    label: 'Frase de recuperación',
    counter: '{{current}} de {{total}} palabras',
    errors: {
      wordCount_one: 'Escribiste {{count}} palabra. La frase tiene 12.',
      wordCount_other: 'Escribiste {{count}} palabras. La frase tiene 12.',
      unknownWord: 'La palabra {{position}} no es de recuperación. Revisa cómo se escribe.',
      mismatch: 'Esa no es la frase de este dispositivo. Revisa cada palabra y su orden.',
    },
    bothLostTitle: '¿También perdiste la frase?',
  },
  reinstallAdvice:
    'No hay ninguna cuenta, así que nadie puede desbloquearla por ti. Borra Askolotl y vuelve a instalarla. Se perderán los chats, las palabras y las insignias de este dispositivo. Premium sigue en tu cuenta de la tienda.',
};
