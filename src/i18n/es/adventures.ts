export const adventures = {
  title: 'Aventuras',
  resume: 'Continúa · Paso {{step}} de {{stepCount}}',
  offline: 'Una aventura nueva necesita internet. Podrás empezarla cuando vuelva la conexión.',
  topic: {
    title: 'Mi propio tema',
    placeholder: 'Un país de robots…',
    shortPlaceholder: 'Robots…',
    submit: 'Ir',
    tooLong: 'Es un poco largo. Usa hasta {{limit}} caracteres.',
  },
};
