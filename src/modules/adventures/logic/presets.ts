import anatomicalHeart from '@iconify-icons/fluent-emoji-flat/anatomical-heart';
import camel from '@iconify-icons/fluent-emoji-flat/camel';
import parrot from '@iconify-icons/fluent-emoji-flat/parrot';
import polarBear from '@iconify-icons/fluent-emoji-flat/polar-bear';
import ringedPlanet from '@iconify-icons/fluent-emoji-flat/ringed-planet';
import sauropod from '@iconify-icons/fluent-emoji-flat/sauropod';
import spoutingWhale from '@iconify-icons/fluent-emoji-flat/spouting-whale';
import volcano from '@iconify-icons/fluent-emoji-flat/volcano';

import type { Language } from '@/domain/enums';
import { modeAppearances, type Appearance } from '@/theme/appearances';

import presetTitles from './adventure-presets.json';

export interface AdventurePreset extends Appearance {
  id: string;
  /** Sent as the adventure's first message. */
  title: Record<Language, string>;
}

const APPEARANCES: Partial<Record<string, Appearance>> = {
  space: { illustration: ringedPlanet, tint: 'violet' },
  dinosaurs: { illustration: sauropod, tint: 'green' },
  ocean: { illustration: spoutingWhale, tint: 'blue' },
  rainforest: { illustration: parrot, tint: 'amber' },
  volcanoes: { illustration: volcano, tint: 'orange' },
  humanBody: { illustration: anatomicalHeart, tint: 'pink' },
  ancientEgypt: { illustration: camel, tint: 'amber' },
  arctic: { illustration: polarBear, tint: 'blue' },
};

export const ADVENTURE_PRESETS: readonly AdventurePreset[] = presetTitles.map((preset) => ({
  ...preset,
  ...(APPEARANCES[preset.id] ?? modeAppearances.adventure),
}));
