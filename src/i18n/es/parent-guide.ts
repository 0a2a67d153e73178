export const guide = {
  title: 'Guía para familias',
  showHelplines: 'Ver teléfonos de ayuda',
  notices: 'Textos de licencia',
  articles: {
    together: {
      title: 'Usarla en familia',
      summary: 'Askolotl funciona mejor contigo cerca.',
      points: {
        guess: {
          title: 'Primero, adivinen',
          body: 'Antes de enviar una pregunta, dile: “¿Tú qué crees?”. Luego comparen sus ideas con la respuesta.',
        },
        explain: {
          title: 'Deja que te enseñe',
          body: 'Explicar en voz alta una respuesta o una palabra nueva ayuda a recordarla. La Pregunta del día es un buen tema para la cena.',
        },
        program: {
          title: 'Explícale qué es Lolo',
          body: 'Lolo es una IA, no una persona ni un amigo. No tiene sentimientos ni guarda secretos.',
        },
        history: {
          title: 'Habla del historial con franqueza',
          body: 'La app le dice a tu peque que puedes ver sus preguntas, incluso las de chats borrados. Úsalas para conversar, nunca para regañar.',
        },
      },
      note: {
        title: 'Las respuestas pueden fallar',
        body: 'Todas las escribe una IA, que puede sonar segura y estar equivocada. Comprueba lo importante y nunca dependas de ella en temas de salud o seguridad.',
      },
    },
    safety: {
      title: 'Los cuatro controles de seguridad',
      summary: 'Qué hacen en los tres idiomas y qué se les puede escapar.',
      points: {
        keywords: {
          title: 'Un filtro de palabras en el dispositivo',
          body: 'Detiene palabras inadecuadas, teléfonos, correos y direcciones antes de enviar nada. Se le pueden escapar la jerga nueva, los nombres y las formas raras de escribir.',
        },
        classifier: {
          title: 'Una revisión por edad con IA',
          body: 'Revisa cada pregunta según la edad de tu peque, y después la respuesta antes de mostrarla. Las dudas sinceras sobre el cuerpo, la enfermedad, la guerra o la muerte se responden con delicadeza. Puede fallar en ambos sentidos.',
        },
        instructions: {
          title: 'Respuestas a la medida de su edad',
          body: 'La IA recibe instrucciones sobre la extensión, la sencillez y el cuidado de cada respuesta, y no da enlaces. Puede que no siempre las siga.',
        },
        images: {
          title: 'Revisión de cada imagen',
          body: 'Cada foto o imagen se revisa antes de aparecer y se oculta si no pasa. La revisión automática puede pasar por alto detalles.',
        },
      },
      note: {
        title: 'Ningún filtro es perfecto',
        body: 'Si un control no puede ejecutarse, no se muestra nada. Si algo se cuela, la bandera que hay bajo la respuesta la oculta y la marca para ti. Las preguntas bloqueadas no gastan mensajes del día.',
      },
    },
    privacy: {
      title: 'Qué sale de este dispositivo',
      summary: 'Sin cuentas, sin anuncios, sin rastreo y sin compartir datos.',
      points: {
        sent: {
          title: 'Se envía a nuestro servidor para responder, y no se guarda',
          body: 'La pregunta o la foto, el rango de edad, un breve resumen del chat escrito por la IA y la palabra consultada con su oración.',
        },
        kept: {
          title: 'Se guarda 14 días',
          body: 'Un número de instalación aleatorio con un recuento diario.',
        },
        local: {
          title: 'Solo en este dispositivo',
          body: 'El historial y el apodo se quedan en el dispositivo y fuera de las copias de seguridad en la nube.',
        },
        voice: {
          title: 'Voz',
          body: 'La voz se reconoce en el dispositivo. El audio no se guarda ni se envía.',
        },
        reports: {
          title: 'Respuestas reportadas',
          body: 'Un reporte envía solo el motivo, el modo del chat, el idioma y el rango de edad, nunca un texto. Lo acompaña el número de instalación para limitar las repeticiones, y no se registra.',
        },
        pictures: {
          title: 'Imágenes',
          body: 'Nuestro servidor las obtiene de Wikipedia, que solo ve el título de un artículo. Este dispositivo nunca se conecta con Wikipedia.',
        },
        purchases: {
          title: 'Compras',
          body: 'Las gestiona App Store o Google Play, y nunca vemos tus datos de pago. En Android, la facturación de Google Play envía sus propios diagnósticos a Google.',
        },
      },
      note: {
        title: 'Tú tienes el control',
        body: 'Una tarjeta o un informe mensual solo sale del dispositivo por el menú de compartir. “Restablecer todo” borra el perfil, el historial y todas las fotos.',
      },
    },
    support: {
      title: 'Tras una respuesta de apoyo',
      summary: 'Qué hacer si tu peque escribe sobre autolesiones, abuso, acoso o una emergencia.',
      points: {
        danger: {
          title: 'Comprueba que está a salvo',
          body: 'Si alguien corre peligro, llama al número de emergencias y quédate a su lado.',
        },
        listen: {
          title: 'Escucha con calma',
          body: 'Busca un momento a solas y haz una pregunta abierta, como “¿Qué ha estado pasando?”. Preguntar directamente por las autolesiones no le mete la idea en la cabeza.',
        },
        reassure: {
          title: 'Créele y dale tranquilidad',
          body: 'Dile que no es su culpa, que no habrá castigo y que hizo bien en contarlo. No prometas guardar el secreto.',
        },
        help: {
          title: 'Pide ayuda',
          body: 'Habla con su pediatra, con orientación escolar o con una línea de ayuda. Si sospechas de abuso, acude a protección infantil o a la policía en vez de enfrentarte a alguien.',
        },
        followUp: {
          title: 'Vuelve a preguntar',
          body: 'Una sola conversación rara vez basta, aunque el mensaje resulte ser una falsa alarma.',
        },
      },
      note: {
        title: 'No se avisa a nadie más',
        body: 'Tu peque ve un mensaje fijo de apoyo que le anima a acudir a un adulto de confianza y, en algunas regiones, a una línea de ayuda. Askolotl no es un servicio de emergencias y puede pasar por alto señales de malestar.',
      },
    },
    plans: {
      title: 'Gratis y Premium',
      summary: 'Todos los planes tienen los mismos controles de seguridad.',
      points: {
        free: {
          title: 'Gratis',
          body: '{{freeMessages}} mensajes al día y {{freeThreads}} chats, con todos los tutores, aventuras, pruebas de palabras e insignias. La cuenta se reinicia a medianoche.',
        },
        welcome: {
          title: 'Semana de bienvenida',
          body: '{{welcomeMessages}} mensajes gratis al día durante los primeros 7 días.',
        },
        premium: {
          title: 'Premium',
          body: 'Mensajes ilimitados, {{premiumThreads}} chats, un modelo de IA más potente, imágenes en las respuestas, preguntas con foto y todos los colores.',
        },
      },
      note: {
        title: 'Si Premium termina',
        body: 'No se borra nada: los chats de más pasan a ser de solo lectura. Cancela desde las suscripciones de tu cuenta de la tienda, porque restablecer o desinstalar la app no la cancela.',
      },
    },
    licenses: {
      title: 'Licencias',
      summary: 'Las obras abiertas con las que está hecha Askolotl.',
      points: {
        nunito: {
          title: 'Tipografía Nunito',
          body: '© 2014 The Nunito Project Authors. Licencia SIL Open Font, versión 1.1.',
        },
        fluentEmoji: {
          title: 'Ilustraciones Fluent Emoji',
          body: '© Microsoft Corporation. Licencia MIT.',
        },
        lucide: {
          title: 'Iconos Lucide',
          body: '© Lucide Icons and Contributors. Licencia ISC. Iconos derivados de Feather: © Cole Bemis, licencia MIT.',
        },
        libraries: {
          title: 'Bibliotecas de código abierto',
          body: '© sus autores. Los textos de licencia, en inglés, también cubren la tipografía, las ilustraciones y los iconos.',
        },
      },
      note: {
        title: 'Imágenes de Wikipedia',
        body: 'Cada imagen pertenece a quien la creó y se usa con la licencia indicada en el crédito que lleva debajo.',
      },
    },
  },
};
