import { adventures } from './adventures';
import { chat } from './chat';
import { common } from './common';
import { home } from './home';
import { onboarding } from './onboarding';
import { parent } from './parent';
import { passcode } from './passcode';
import { premium } from './premium';
import { profile } from './profile';
import { progress } from './progress';
import { reports } from './reports';
import { safety } from './safety';
import { sharing } from './sharing';
import { tutors } from './tutors';
import { voice } from './voice';
import { words } from './words';

export const en = {
  adventures,
  chat,
  common,
  home,
  onboarding,
  parent,
  passcode,
  premium,
  profile,
  progress,
  reports,
  safety,
  sharing,
  tutors,
  voice,
  words,
};
