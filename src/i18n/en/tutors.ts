export const tutors = {};
