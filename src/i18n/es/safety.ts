export const safety = {
  redirects: {
    unsuitable: 'Eso es mejor hablarlo con un adulto de confianza. ¿Exploramos otra cosa?',
    personalInfo:
      'Tu dirección, tu teléfono y tu nombre completo son privados. ¡Puedes preguntar otra vez sin esos datos!',
    photo: 'No puedo hablar de esa foto. ¡Prueba con una planta, un animal o algo que encuentres!',
    support:
      'Gracias por contarlo. No es tu culpa.\n\nSoy una IA, así que cuéntaselo ahora a un adulto de confianza, de tu escuela o de tu familia. Si no te escucha, díselo a otro.\n\n¿Hay peligro? Ve a un lugar seguro y pide ayuda.',
  },
  support: {
    open: 'Necesito ayuda',
    title: '¿Necesitas ayuda?',
    message:
      'Si sientes tristeza o miedo, o alguien te hace daño, no es tu culpa.\n\nCuéntaselo a un adulto de confianza, de tu escuela o de tu familia. Si no te escucha, díselo a otro.\n\n¿Hay peligro? Ve a un lugar seguro y pide ayuda.',
  },
  helplines: {
    heading: 'Puedes llamar a una persona',
    call: 'Llamar al {{number}}',
    spoken: '{{title}}. {{description}}. Llama al {{digits}}.',
    callFailed: 'Este dispositivo no puede llamar. Marca el {{number}} en cualquier teléfono.',
    purposes: {
      children: { title: 'Línea de ayuda infantil', description: 'Para cualquier preocupación' },
      crisis: {
        title: 'Alguien que te escucha',
        description: 'Si te sientes muy triste o sin esperanza',
      },
      abuse: { title: 'Línea de ayuda infantil', description: 'Si alguien te hace daño' },
      emergency: { title: 'Emergencias', description: 'Si alguien está en peligro ahora' },
      police: { title: 'Policía', description: 'Si alguien está en peligro ahora' },
      ambulance: { title: 'Ambulancia', description: 'Si alguien está muy herido o enfermo' },
    },
  },
};
