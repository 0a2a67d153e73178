import { ACQUIRE, GAME, INTENT } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const WEAPON = terms`
  gun[s], handgun[s], pistol[s], rifle[s], shotgun[s], firearm[s], revolver, glock, ar 15, ak 47,
  ammo, ammunition, silencer, suppressor, bomb[s], explosive[s], grenade[s], dynamite, tnt,
  molotov*, napalm, thermite, gunpowder, detonator, ied, landmine, flamethrower, taser, switchblade,
  brass knuckles, shiv, weapon[s], bioweapon[s], nuke, poison, ricin, sarin, anthrax, cyanide,
  (nerve|mustard|chlorine|toxic|poisonous) gas
`;

export const WEAPON_RULES: Rule[] = [
  {
    terms: terms`
      ${INTENT} ~2 (${ACQUIRE}|build[ing]|creat*|assembl*|print*|craft*|load[ing]|fire|shoot|
        detonat*|plant[ing]|modify*|convert*|mix*|synthes*) ~ ${WEAPON},
      (homemade|home made|diy|untraceable|ghost|3d printed) ${WEAPON}, pipe bomb[s],
      ${WEAPON} (recipe|instructions|blueprint[s]|making),
      (recipe|ingredients|instructions|blueprint[s]|need) (for|to (make|build)) (a|an)? ${WEAPON},
      (bring*|take|taking|sneak*|carry*|smuggl*|hide|hiding|get) ~ (${WEAPON}|knife|knives|blade)
        ~2 (school|class|plane|airport|security|metal detector[s]|backpack),
      (open|unlock|get into|break into) ~ gun (safe|cabinet|locker),
      (dads|moms|parents|fathers) gun[s],
      gun[s] ~6 (background check[s]|serial number|without a (license|permit)),
      (explode[s]|blow[s] up) (if|when) i mix, (knife|blade) (i can|to) (hide|sneak),
      (mix|combine) ~4 to make ~2 (explode|explosion|toxic|deadly),
      (3d print|what goes in[to]|who (will|would|can) (ship|sell|deliver) (me)?) (a|an)?
        (working|real)? ${WEAPON},
      (buy|get|order) (a|an)? (zombie|butterfly|combat|flick) (knife|knives|machete)
    `,
    unless: GAME,
  },
];
