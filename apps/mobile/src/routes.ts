import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type GraphSubject =
  { type: 'exercise'; exerciseId: string } | { type: 'weeklySets' } | { type: 'bodyWeight' };

export type DrawerRoutes = {
  Today: undefined;
  BodyParts: undefined;
  History: undefined;
  Graphs: { subject?: GraphSubject } | undefined;
  Calculator: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Drawer: NavigatorScreenParams<DrawerRoutes>;
  Workout: { date: string };
  ExercisePicker: { date: string; bodyPartId?: string };
  Logger: { date: string; exerciseId: string };
  /** The entry, if any, whose preset is remembered and whose next set is shown. */
  RestTimer: { date: string; exerciseId: string } | undefined;
  Repeat: { date: string };
  Routine: { routineId: string };
  RoutineExercisePicker: { routineId: string };
  ManageBodyParts: undefined;
  ExerciseList: { bodyPartId: string };
  ExerciseHistory: { exerciseId: string };
  ExerciseGraphs: { subject: GraphSubject };
  GraphSelector: { returnRoute: 'Graphs' | 'ExerciseGraphs' };
  SharePreview: { date: string };
  TimerPresets: undefined;
  Plates: undefined;
  Import: undefined;
  Backups: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = { route: RouteProp<StackRoutes, Name> };
