import type { validation as english } from '../en/validation';
import type { Translation } from '../Translation';

export const validation: Translation<typeof english> = {
  emptyName: 'Gib einen Namen ein.',
  nameTooLong: 'Verwende höchstens {{maxLength, number}} Zeichen.',
  duplicateName: '„{{name}}“ gibt es schon. Namen müssen sich unterscheiden.',
  duplicateValue: '{{value}} steht schon in der Liste.',
  integerRule: 'Gib eine ganze Zahl von {{min}} bis {{max}} ein.',
  decimalRule: 'Gib eine Zahl von {{min}} bis {{max}} in Schritten von {{step}} ein.',
  nearestValue: 'Am nächsten liegt {{nearestValue}}.',
  duration: 'Gib eine Dauer von 1 Sekunde bis 24 Stunden ein.',
};
