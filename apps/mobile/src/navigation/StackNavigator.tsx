import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackRoutes } from '@/routes';
import { BodyPartsScreen } from '@/screens/bodyParts/BodyPartsScreen';
import { ExerciseListScreen } from '@/screens/bodyParts/ExerciseListScreen';
import { BackupsScreen } from '@/screens/dataTransfer/BackupsScreen';
import { ImportScreen } from '@/screens/dataTransfer/ImportScreen';
import { ExerciseHistoryScreen } from '@/screens/exerciseHistory/ExerciseHistoryScreen';
import { GraphSelectorScreen } from '@/screens/graphs/GraphSelectorScreen';
import { GraphsScreen } from '@/screens/graphs/GraphsScreen';
import { LoggerScreen } from '@/screens/logger/LoggerScreen';
import { ExercisePickerScreen } from '@/screens/picker/ExercisePickerScreen';
import { RoutineExercisePickerScreen } from '@/screens/picker/RoutineExercisePickerScreen';
import { RestTimerScreen } from '@/screens/restTimer/RestTimerScreen';
import { RepeatScreen } from '@/screens/routines/RepeatScreen';
import { RoutineScreen } from '@/screens/routines/RoutineScreen';
import { PlatesScreen } from '@/screens/settings/PlatesScreen';
import { TimerPresetsScreen } from '@/screens/settings/TimerPresetsScreen';
import { SharePreviewScreen } from '@/screens/share/SharePreviewScreen';
import { WorkoutDayScreen } from '@/screens/workout/WorkoutDayScreen';

import { DrawerNavigator } from './DrawerNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** `getComponent` defers evaluating a screen's module until the screen is first opened. */
export function StackNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      <Stack.Screen name="Drawer" component={DrawerNavigator} />
      <Stack.Screen name="Workout" getComponent={() => WorkoutDayScreen} />
      <Stack.Screen name="ExercisePicker" getComponent={() => ExercisePickerScreen} />
      <Stack.Screen name="Repeat" getComponent={() => RepeatScreen} />
      <Stack.Screen name="Routine" getComponent={() => RoutineScreen} />
      <Stack.Screen name="RoutineExercisePicker" getComponent={() => RoutineExercisePickerScreen} />
      <Stack.Screen name="ManageBodyParts" getComponent={() => BodyPartsScreen} />
      <Stack.Screen name="ExerciseList" getComponent={() => ExerciseListScreen} />
      <Stack.Screen name="ExerciseHistory" getComponent={() => ExerciseHistoryScreen} />
      <Stack.Screen name="GraphSelector" getComponent={() => GraphSelectorScreen} />
      <Stack.Screen name="SharePreview" getComponent={() => SharePreviewScreen} />
      <Stack.Screen name="TimerPresets" getComponent={() => TimerPresetsScreen} />
      <Stack.Screen name="Plates" getComponent={() => PlatesScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Backups" getComponent={() => BackupsScreen} />
      {/* These have horizontal gestures of their own, so only the edge swipes back. */}
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Logger" getComponent={() => LoggerScreen} />
        <Stack.Screen name="ExerciseGraphs" getComponent={() => GraphsScreen} />
      </Stack.Group>
      <Stack.Screen
        name="RestTimer"
        getComponent={() => RestTimerScreen}
        options={{
          animation: isMotionReduced ? 'none' : 'slide_from_bottom',
          animationDuration: 200,
          gestureDirection: 'vertical',
        }}
      />
    </Stack.Navigator>
  );
}
