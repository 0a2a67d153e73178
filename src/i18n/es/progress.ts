import { badges } from './badges';
import { levels } from './levels';

export const progress = { badges, levels, celebration: { dismiss: '¡Hurra!' } };
