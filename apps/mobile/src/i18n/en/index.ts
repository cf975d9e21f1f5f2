import { bodyParts } from './bodyParts';
import { calculator } from './calculator';
import { common } from './common';
import { dataTransfer } from './dataTransfer';
import { graphs } from './graphs';
import { history } from './history';
import { importReport } from './importReport';
import { launch } from './launch';
import { logger } from './logger';
import { metrics } from './metrics';
import { navigation } from './navigation';
import { picker } from './picker';
import { routines } from './routines';
import { settings } from './settings';
import { share } from './share';
import { timer } from './timer';
import { validation } from './validation';
import { workout } from './workout';

export const en = {
  bodyParts,
  calculator,
  common,
  dataTransfer,
  graphs,
  history,
  importReport,
  launch,
  logger,
  metrics,
  navigation,
  picker,
  routines,
  settings,
  share,
  timer,
  validation,
  workout,
};
