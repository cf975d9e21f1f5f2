export const validation = {
  emptyName: 'Enter a name.',
  nameTooLong: 'Use at most {{maxLength, number}} characters.',
  duplicateName: '“{{name}}” already exists. Names must be different.',
  duplicateValue: '{{value}} is already in the list.',
  integerRule: 'Enter a whole number from {{min}} to {{max}}.',
  decimalRule: 'Enter a number from {{min}} to {{max}}, in steps of {{step}}.',
  nearestValue: 'The nearest is {{nearestValue}}.',
  duration: 'Enter a duration from 1 second to 24 hours.',
} as const;
