import { terms } from '../../terms';

export const EXCEPTIONS = terms`
  to kill a mockingbird, moby dick, spotted dick, van dyke, maine coon[s], coon hound[s],
  (wild|african|asiatic) ass[es], (blue|great|coal) tits, chink[s] (in|of), spic and span,
  washington redskins, flame retard*, (the)? naked eye, suicide squad, dumb and dumber,
  girl scout[s], (bath|seed|glitter|water|cocoa|chocolate|photo|cherry|paper|calorie) bomb[s],
  (water|glue|nerf|toy|squirt|bubble|paper|cardboard|rubber band|lego|nail|top) gun[s],
  poison (ivy|oak|dart), (root|ginger|butter) beer, rubbing alcohol,
  trans (fat[s]|atlantic|siberian|pacific), (wonder|pretty|little|spider|cat|bat) (woman|women),
  (gingerbread|snow|pac|iron|spider) (man|men), sexy and i know it, freak (accident|wave|storm),
  (urge to cut|dying) my (hair|bangs|fringe|nails),
  (kite|ball|frisbee|drone|balloon|toy) (is|got|was)? stuck on (a|the) roof,
  offas dyke, enola gay, disabled (my|the|it), (is|was|been|got) disabled (on|in my)
`;
