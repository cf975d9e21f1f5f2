import 'react-native-gesture-handler/jestSetup';
import './consoleGuard';

import { readFileSync } from 'node:fs';
import { setUpTests } from 'react-native-reanimated';
import { Uniwind } from 'uniwind';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Jest compiles no CSS, so the colour variables are read from the theme's source.
const themeCss = readFileSync(require.resolve('@chalkmark/ui/theme/colors.css'), 'utf8');
const colorMatches = [...themeCss.matchAll(/(--color-[\w-]+): (#\w+)/g)];
const colors = {
  ...Object.fromEntries(colorMatches.map(([, name, value]) => [name, value])),
  '--theme': 'default',
};
Uniwind.updateCSSVariables('light', colors);
Uniwind.updateCSSVariables('dark', colors);
