export const premium = {
  name: 'Premium',
  themes: {
    emerald: 'Esmeralda',
    violet: 'Violeta',
    blue: 'Azul',
    pink: 'Rosa',
    orange: 'Naranja',
    teal: 'Turquesa',
    indigo: 'Índigo',
    brown: 'Marrón',
  },
  lockedTheme: '{{name}}, bloqueado',
  hero: {
    title: 'Espacio para cada pregunta',
    message: 'Sin límite diario, con mejores respuestas e imágenes.',
  },
  comparison: {
    title: 'Planes',
    free: 'Gratis',
    unlimited: 'Sin límite',
    included: 'Incluido',
    notIncluded: 'No incluido',
    freeValue: 'Gratis: {{value}}',
    premiumValue: 'Premium: {{value}}',
    rowLabel: '{{feature}}. Gratis: {{free}}. Premium: {{premium}}.',
    features: {
      messages: 'Mensajes al día',
      threads: 'Chats',
      model: 'IA más potente',
      pictures: 'Imágenes en las respuestas',
      photos: 'Preguntar con una foto',
      themes: 'Colores de burbujas',
      safety: 'Seguridad, sin anuncios',
    },
    welcomeWeek: 'El plan gratis tiene {{limit}} mensajes al día durante la primera semana.',
  },
  plans: {
    monthly: {
      name: 'Mensual',
      period: 'al mes',
      renewal: '{{price}} al mes. Renovación automática.',
    },
    yearly: {
      name: 'Anual',
      period: 'al año',
      renewal: '{{price}} al año. Renovación automática.',
    },
  },
  saving: 'Ahorra {{percent}} %',
  subscribe: 'Suscribirme',
  restore: 'Restaurar compras',
  restoreShort: 'Restaurar',
  manage: 'Gestionar suscripción',
  privacy: 'Privacidad',
  termsOfUse: 'Términos de uso',
  terms:
    'El pago se carga a tu cuenta de la tienda al confirmar. La suscripción se renueva automáticamente al mismo precio, salvo que la canceles al menos 24 horas antes del final del periodo. Cancela cuando quieras en los ajustes de suscripciones de la tienda.',
  downgrade:
    'Si Premium termina, no se borra nada. Los {{limit}} chats más recientes siguen abiertos y los demás quedan solo para lectura.',
  subscribed: {
    title: 'Ya tienes Premium',
    purchasedTitle: '¡Premium activado!',
    message: 'Gracias por apoyar una app sin anuncios.',
    periodEnd: 'Se renueva o vence el {{date}}',
  },
  notices: {
    offline: {
      title: 'Sin conexión',
      message: 'Conéctate a internet para ver los precios, suscribirte o restaurar.',
    },
    unreachable: {
      title: 'La tienda no responde',
      message: 'Comprueba que iniciaste sesión en la tienda de apps y vuelve a intentarlo.',
    },
    success: {
      title: 'Compra completada',
      message: 'Premium se activará en cuanto la tienda la confirme.',
    },
    pending: {
      title: 'Esperando aprobación',
      message: 'Premium se activará en cuanto la compra se apruebe o se pague.',
    },
    cancelled: {
      title: 'Compra cancelada',
      message: 'No se te cobró nada.',
    },
    error: {
      title: 'No se completó la compra',
      message: 'Inténtalo de nuevo. Si se te cobró, toca Restaurar.',
    },
    nothingToRestore: {
      title: 'No hay ninguna suscripción',
      message: 'Comprueba que este dispositivo usa la cuenta con la que compraste Premium.',
    },
  },
};
