import type { Settings } from './settings';

export type CatalogLanguage = Exclude<Settings['language'], 'system'>;
export type CatalogName = Record<CatalogLanguage, string>;
export type CatalogExercise = CatalogName & { barbell?: true };
export type CatalogBodyPartKey =
  'chest' | 'back' | 'shoulders' | 'arms' | 'legs' | 'core' | 'cardio';
export type CatalogBodyPart = CatalogName & { exercises: readonly CatalogExercise[] };

/** Common exercises: the starter list, and the source of an import's body-part guesses. */
export const CATALOG: Record<CatalogBodyPartKey, CatalogBodyPart> = {
  chest: {
    en: 'Chest',
    de: 'Brust',
    exercises: [
      { en: 'Bench Press', de: 'Bankdrücken', barbell: true },
      { en: 'Incline Bench Press', de: 'Schrägbankdrücken', barbell: true },
      { en: 'Dumbbell Bench Press', de: 'Kurzhantel-Bankdrücken' },
      { en: 'Incline Dumbbell Press', de: 'Kurzhantel-Schrägbankdrücken' },
      { en: 'Chest Press', de: 'Brustpresse' },
      { en: 'Cable Fly', de: 'Fliegende am Kabelzug' },
      { en: 'Pec Deck', de: 'Butterfly' },
      { en: 'Dip', de: 'Dips' },
      { en: 'Push-up', de: 'Liegestütze' },
    ],
  },
  back: {
    en: 'Back',
    de: 'Rücken',
    exercises: [
      { en: 'Deadlift', de: 'Kreuzheben', barbell: true },
      { en: 'Barbell Row', de: 'Langhantelrudern', barbell: true },
      { en: 'Dumbbell Row', de: 'Kurzhantelrudern' },
      { en: 'Seated Cable Row', de: 'Rudern am Kabelzug' },
      { en: 'T-Bar Row', de: 'T-Bar-Rudern' },
      { en: 'Lat Pulldown', de: 'Latzug' },
      { en: 'Pull-up', de: 'Klimmzüge' },
      { en: 'Chin-up', de: 'Klimmzüge im Untergriff' },
      { en: 'Back Extension', de: 'Rückenstrecken' },
    ],
  },
  shoulders: {
    en: 'Shoulders',
    de: 'Schultern',
    exercises: [
      { en: 'Overhead Press', de: 'Schulterdrücken', barbell: true },
      { en: 'Dumbbell Shoulder Press', de: 'Kurzhantel-Schulterdrücken' },
      { en: 'Arnold Press', de: 'Arnold-Drücken' },
      { en: 'Lateral Raise', de: 'Seitheben' },
      { en: 'Front Raise', de: 'Frontheben' },
      { en: 'Reverse Fly', de: 'Reverse Butterfly' },
      { en: 'Face Pull', de: 'Face Pulls' },
      { en: 'Upright Row', de: 'Aufrechtes Rudern' },
      { en: 'Shrug', de: 'Schulterheben' },
    ],
  },
  arms: {
    en: 'Arms',
    de: 'Arme',
    exercises: [
      { en: 'Barbell Curl', de: 'Langhantel-Curls', barbell: true },
      { en: 'Dumbbell Curl', de: 'Kurzhantel-Curls' },
      { en: 'Hammer Curl', de: 'Hammer-Curls' },
      { en: 'Preacher Curl', de: 'Scott-Curls' },
      { en: 'Cable Curl', de: 'Curls am Kabelzug' },
      { en: 'Triceps Pushdown', de: 'Trizepsdrücken am Kabelzug' },
      { en: 'Overhead Triceps Extension', de: 'Trizepsstrecken über Kopf' },
      { en: 'Skull Crusher', de: 'Stirndrücken' },
      { en: 'Close-Grip Bench Press', de: 'Enges Bankdrücken', barbell: true },
    ],
  },
  legs: {
    en: 'Legs',
    de: 'Beine',
    exercises: [
      { en: 'Squat', de: 'Kniebeugen', barbell: true },
      { en: 'Front Squat', de: 'Frontkniebeugen', barbell: true },
      { en: 'Romanian Deadlift', de: 'Rumänisches Kreuzheben', barbell: true },
      { en: 'Hip Thrust', de: 'Hip Thrusts', barbell: true },
      { en: 'Leg Press', de: 'Beinpresse' },
      { en: 'Hack Squat', de: 'Hackenschmidt-Kniebeugen' },
      { en: 'Bulgarian Split Squat', de: 'Bulgarische Kniebeugen' },
      { en: 'Lunge', de: 'Ausfallschritte' },
      { en: 'Leg Extension', de: 'Beinstrecker' },
      { en: 'Leg Curl', de: 'Beinbeuger' },
      { en: 'Hip Abduction', de: 'Abduktoren' },
      { en: 'Calf Raise', de: 'Wadenheben' },
    ],
  },
  core: {
    en: 'Core',
    de: 'Rumpf',
    exercises: [
      { en: 'Crunch', de: 'Crunches' },
      { en: 'Cable Crunch', de: 'Crunches am Kabelzug' },
      { en: 'Sit-up', de: 'Sit-ups' },
      { en: 'Hanging Leg Raise', de: 'Beinheben im Hang' },
      { en: 'Ab Wheel', de: 'Bauchroller' },
      { en: 'Russian Twist', de: 'Russian Twists' },
    ],
  },
  cardio: {
    en: 'Cardio',
    de: 'Ausdauer',
    exercises: [
      { en: 'Running', de: 'Laufen' },
      { en: 'Treadmill', de: 'Laufband' },
      { en: 'Walking', de: 'Gehen' },
      { en: 'Cycling', de: 'Radfahren' },
      { en: 'Rowing Machine', de: 'Rudergerät' },
      { en: 'Elliptical', de: 'Crosstrainer' },
      { en: 'Stair Climber', de: 'Stepper' },
      { en: 'Swimming', de: 'Schwimmen' },
    ],
  },
};
