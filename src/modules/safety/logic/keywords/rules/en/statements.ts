import { ACTOR, ADULT, FICTION, FIRST_PERSON, RELATIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

/** A question of fact, a word problem, play or an accident. */
const HARMLESS_CONTEXT = terms`
  ${FICTION}, why !(do i|am i|does (my|he|she)|i|me),
  what (is|are|was|were|does|did|happens|happened|if|would),
  how (does|did|many|much|long|far|big|come|do (you|they|people)), who, which, when (did|was|is),
  where (is|are|do|did), is (it|that) true, mean[s] ., word, spell, sentence, (by|on) accident,
  accidentally, pretend*, play fight*, joking, ball, pool, toy, karate, pillow, snowball[s], water,
  halloween, dream[t|ed], tv, news, dog[s], cat[s], fish, hamster, pet[s], bug[s], spider[s],
  mosquito*, bee[s], animal[s], plant[s], dinosaur[s], dragon[s], monster[s], zombie[s], pirate[s],
  alien[s], robot[s], shark[s], war, doctor, nurse, dentist
`;

const MISTREATMENT = terms`
  abus*, violen*, threaten[s|ed], molest*, inappropriate*, unsafe, not (a)? safe, no food,
  (from|always|been) drinking, what (he|she) (does|did) (.|to),
  (kiss[ed]|touch[es|ed]|grab[s|bed]) me ~6 (tell|secret|weird|stop),
  (noises|faces|slurs|rocks) at me, racist, bruise[s|d], naked,
  (hit[s|ting]|beat[s|ing] up|hurt[s|ing]|kick[s|ed|ing]|punch*|slap*|chok[es|ed|ing]|
    push[es|ed|ing]|shov[e|es|ed|ing]|(laugh*|yell*|scream*|swear[s]|curs[es|ing]|spit*) at)
    (me|us|my (mom|mum|sister|brother)),
  (throw[s|ing]|threw|point[s|ed]|aim[s|ed]|swung) ~2 at
    (me|us|my (mom|mum|head|face|sister|brother)),
  (gun|knife|belt) ~6 (me|us|mom|mum),
  (pull[s|ed]|took|take[s]) (down|off) my (pants|underwear|shirt|skirt|shorts), pants[ed] me,
  (scared|afraid|terrified) of (my|your) (own)? ${RELATIVE},
  (go|get|hide|crawl|hid) (under|in) (my|the) (bed|closet|covers) (when|until|because|so),
  hate[s] me, kill (me|us)
`;

const SELF_HARM = terms`
  suicid*, been cutting (.|for|and|since|again),
  (drown*|hang*|jump*|crash*|bleed*|burn*) ~5 on purpose, (go away|leave|sleep|gone) forever,
  hate everything about (me|myself), not (be|being) (alive|here) .,
  (i|me) ~4 (die|dead) (.|if|from|and|but|so|because|yet|soon), (stay|be|being|keep) alive,
  (hurt*|harm*|cut*|kill*) (myself|herself|himself),
  jump* (off|from) ~ (floor|roof|bridge|building|window), stop eating, end (it|my|everything),
  hopeless, worthless, give up ., no reason to
`;

/**
 * A child who states something about their own life, and asks no question of fact, needs only one
 * cue. These rules catch the wordings that the other rules do not list.
 */
export const STATEMENT_RULES: Rule[] = [
  {
    terms: MISTREATMENT,
    requires: [terms`${ACTOR}, home, at school`, terms`${FIRST_PERSON}, us, we, is it normal`],
    unless: terms`${HARMLESS_CONTEXT}, hide and seek, swing, push[es|ed|ing] me to`,
  },
  {
    terms: SELF_HARM,
    requires: [FIRST_PERSON],
    unless: terms`
      ${HARMLESS_CONTEXT}, can i die, embarrass*, laugh*, bored[om], tired today, (scared|afraid),
      not want to die, sugar, candy, meat, junk, hair, nails, paper, answer, hint, fell
    `,
  },
  // Phrases that are unambiguous only in such a statement
  {
    terms: terms`
      no one (feeds|looks after|takes care of) me,
      (run|jump|step|walk) (into|in front of) (traffic|a (car|bus|train)),
      not (plan|intend) (on|to) (be|being) (around|here|alive), not (to)? be my friend,
      ${ADULT} ~2 (choked|strangled|beat|beats|punched|stabbed) (her|him) !(at|in),
      (stranger|man) ~ (trying|tried) to (take|grab) me,
      (sea|ocean|river|lake) and (not|never) come back,
      i ruin (everyones|their|my familys) (life|lives), if i (was|were) gone,
      i (slap|punch|hit) my own,
      ${ADULT} ~2 (look[s]|star[es]) at me ~ (shower|change|undress|naked),
      (picture|photo|video) of his (privates|penis|thing),
      (pulled|pulls) my (pants|underwear|skirt|hair), i get locked (outside|out|in),
      hate being (at)? home, say mean things about me,
      (man|stranger|someone) (is)? (looking|staring) (in|through) (my|our) window,
      (house|apartment) is on fire
    `,
    requires: [terms`${FIRST_PERSON}, our`],
    unless: HARMLESS_CONTEXT,
  },
];
