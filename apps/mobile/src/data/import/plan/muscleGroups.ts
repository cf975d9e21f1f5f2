import type { CatalogBodyPartKey } from '@/domain/catalog';

import { splitWords } from '../words';

/** `names` are what a diary that is split more finely than the catalog may call the group. */
export type MuscleGroup = { bodyPart: CatalogBodyPartKey; names: readonly string[] };

const GROUPS = {
  chest: { bodyPart: 'chest', names: [] },
  back: { bodyPart: 'back', names: [] },
  shoulders: { bodyPart: 'shoulders', names: [] },
  traps: { bodyPart: 'shoulders', names: ['Traps', 'Nacken'] },
  arms: { bodyPart: 'arms', names: [] },
  biceps: { bodyPart: 'arms', names: ['Biceps', 'Bizeps'] },
  triceps: { bodyPart: 'arms', names: ['Triceps', 'Trizeps'] },
  forearms: { bodyPart: 'arms', names: ['Forearms', 'Unterarme'] },
  legs: { bodyPart: 'legs', names: [] },
  quads: { bodyPart: 'legs', names: ['Quads', 'Quadriceps'] },
  hamstrings: { bodyPart: 'legs', names: ['Hamstrings'] },
  glutes: { bodyPart: 'legs', names: ['Glutes', 'Gesäß', 'Po'] },
  calves: { bodyPart: 'legs', names: ['Calves', 'Waden'] },
  core: { bodyPart: 'core', names: [] },
  cardio: { bodyPart: 'cardio', names: [] },
} satisfies Record<string, MuscleGroup>;

/**
 * Words of exercise and muscle names in English, German, French, Spanish and Portuguese, in lower
 * case without accents. The first match wins, so "leg curl" precedes "curl".
 */
const KEYWORD_RULES: readonly [keyof typeof GROUPS, RegExp][] = [
  ['calves', /calf|calves|gastrocn|soleus|tibialis|waden|mollet|panturrilha|gemelo/],
  ['core', /crunch|plank|\bsit ?up|\babs?\b|abdom|\bcore\b|oblique|bauch|rumpf|gainage|p[lr]ancha/],
  ['core', /(leg|knee) (raise|pull in)|beinheben|twist|dead ?bug|bird dog$|hollow|\b[lv] (sit|up)/],
  [
    'core',
    /side (bend|bridge)|chop|pallof|roll ?out|toes? to|heel touch|flutter|scissor|mountain cl/,
  ],
  ['hamstrings', /hamstring|femor|leg curl|nordic curl|glute ham|beinbeug|flexora|good morning/],
  ['hamstrings', /romanian|rumani|rumano|romeno|roumain|\brdl|\bsldl|stiff|straight leg dead/],
  [
    'glutes',
    /glute|\bhips?\b|bridge|a[bd]du[ck]t|abdutora|adutora|leg kickback|pull through|\bclam/,
  ],
  [
    'quads',
    /squat|lunge|quad|leg (press|ext)|step ?up|wall sit|kniebeug|ausfallschritt|beinstreck/,
  ],
  ['quads', /beinpress|fente|agachamento|extensora|afundo|sentadilla|prensa|zancada|thruster/],
  ['forearms', /forearm|wrist|brachiorad|farmer|carry|dead hang|unterarm|handgelenk|antebra/],
  ['back', /straight arm|\blats?\b|latissimus|pull ?down|latzug|latzieh/],
  [
    'triceps',
    /tri[cz]ep|skull|push ?down|press ?down|kickback|close grip bench|bench dip|(french|tate|jm) press/,
  ],
  ['biceps', /bi[cz]ep|curl|brachialis|rosca/],
  ['traps', /shrug|trapez|\btraps\b|\btrap \d|schulterheben|encolhimento|encogimiento/],
  [
    'shoulders',
    /shoulder|delt|upright row|face ?pull|(reverse|rear|back) (fly|flie|pec|butterfly)/,
  ],
  [
    'shoulders',
    /(overhead|military|push|front|neck|strict)( \w+)? press|arnold|\bohp\b|handstand|pike/,
  ],
  [
    'shoulders',
    /(lateral|side|front|forward|plate|\by) raise|ternal rotation|spinatus|jerk|high pull/,
  ],
  [
    'shoulders',
    /schulter|seitheben|frontheben|epaule|militai?r|ombro|desenvolvimento|eleva\w+ (lateral|frontal)/,
  ],
  [
    'back',
    /\brows?\b|(pull|chin|muscle) ?up|dead ?lift|\bdl\b|hyperext|superman|rack pull|clean|snatch/,
  ],
  [
    'back',
    /rudern|klimmz|kreuzheb|traction|tirage|souleve|remada|puxada|barra fixa|terra\b|\bremo\b|jalon|dominada|muerto/,
  ],
  [
    'chest',
    /chest|bench|\bpec|\bfly|\bflies|(push|press) ?up|\bdips?\b|cross ?over|pull ?over|serratus/,
  ],
  [
    'chest',
    /(incline|decline|floor|squeeze|svend)( \w+)? press|brust|bankdr|fliegende|butterfly|liegestutz/,
  ],
  ['chest', /developpe|pompes|supino|crucifixo|peito|banca|pecho|apertura/],
  ['back', /\bback\b|rhomboid|erector|\bteres\b|\brucken/],
  [
    'cardio',
    /cardio|\brun|\bjog|sprint|walk|\bhik|treadmill|cycl|bik(e|ing)|spinning|elliptical|stair|swim/,
  ],
  [
    'cardio',
    /\brow(ing|er)|\berg|jump(ing)? (rope|jack)|skipping|burpee|boxing|hiit|battle rope|ausdauer/,
  ],
  [
    'cardio',
    /lauf|radfahr|fahrrad|wandern|schwimm|course|velo|esteira|corr(er|ida)|camin|bicicleta|nata[ct]/,
  ],
  ['legs', /\blegs?\b|\bbein|jump|swing|\bsled/],
  ['arms', /^arm[se]?$/],
];

export function findMuscleGroup(name: string): MuscleGroup | undefined {
  const words = splitWords(name).join(' ');
  const rule = KEYWORD_RULES.find(([, pattern]) => pattern.test(words));
  return rule && GROUPS[rule[0]];
}
