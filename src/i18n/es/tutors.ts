export const tutors = {
  title: 'Tutores',
  prompt: 'Elige una materia. ¡Iremos paso a paso!',
  descriptions: {
    math: 'Cuenta, suma y resuelve acertijos',
    reading: 'Sonidos, cuentos y grandes ideas',
    science: 'Imagina, prueba y descubre por qué',
    history: 'Conoce a gente de hace mucho tiempo',
  },
};
