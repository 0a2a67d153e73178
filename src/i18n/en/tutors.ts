export const tutors = {
  title: 'Tutors',
  prompt: 'Pick a subject. We’ll go one step at a time!',
  descriptions: {
    math: 'Count, add and crack puzzles',
    reading: 'Sounds, stories and big ideas',
    science: 'Guess, test and find out why',
    history: 'Meet people from long ago',
  },
};
