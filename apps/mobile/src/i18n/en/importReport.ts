export const importReport = {
  sources: {
    chalkmark: 'Chalkmark',
    strong: 'Strong',
    hevy: 'Hevy',
    fitNotes: 'FitNotes',
    fitbod: 'Fitbod',
    liftosaur: 'Liftosaur',
    liftLog: 'LiftLog',
    strongLifts: 'StrongLifts',
    spreadsheet: 'Spreadsheet',
  },
  errors: {
    tooLarge:
      'This file is larger than {{maxMegabytes}} MB. Check that it’s the right one, or split it into smaller files.',
    notUtf8:
      'This file isn’t UTF-8 text. Open it in a spreadsheet app, save it as “CSV UTF-8” and pick the new file.',
    emptyFile: 'This file is empty. Export it again and pick the new file.',
    noRows: 'This file has column names but no workouts below them. Export it again.',
    unknownFormat:
      'This doesn’t look like a workout log. Pick a CSV file with columns for date, exercise, weight and reps.',
    missingDateColumn:
      'Line {{lineNumber}} has no date column. Name that column “Date” and try again.',
    missingExerciseColumn:
      'Line {{lineNumber}} has no exercise column. Name that column “Exercise” and try again.',
    missingRepsColumn:
      'Line {{lineNumber}} has no reps column. Name that column “Reps” and try again.',
    unsupportedJefit:
      'JEFIT files are not supported. You can import a sheet with columns for date, exercise, weight and reps instead.',
    unsupportedOldStrongLifts:
      'This older StrongLifts layout is not supported. Update StrongLifts and export again.',
  },
  skipped: {
    alreadyLogged: 'The exercise is already in your diary on that day',
    notASet: 'A rest timer or a note, not a set. Notes stay with their workout',
    notPerformed: 'Not performed, or no reps or time recorded',
    futureDate: 'The date is in the future',
    invalidDate: 'The date is missing or can’t be read',
    missingExercise: 'The exercise has no name',
    invalidWeight: 'The weight isn’t a clear number from 0 to 1000 kg',
    invalidReps: 'The reps aren’t a whole number from 1 to 100',
    invalidSetCount: 'The number of sets isn’t a whole number from 1 to 100',
    invalidDuration:
      'The time is unclear, under a second or over 24 hours. Write it like 0:30:00 or 30 min',
    distanceWithoutDuration: 'A distance without a time',
    extraCells: 'More values than columns. Put values that contain a comma in quotes',
    truncatedRow: 'The file ends in the middle of this row. Export it again to get the rest',
  },
  adjusted: {
    weightRounded: 'Weight rounded to the nearest 0.25',
    weightConverted: 'Over 1000 lb, so converted to kg',
    weightDropped: 'Timed exercise: time kept, weight left out',
    negativeWeight: 'Negative weight, so added as an assisted set',
    weightColumnMissing: 'No “Weight” column, so added as bodyweight',
    durationRounded: 'Time rounded to whole seconds',
    distanceRounded: 'Distance rounded to three decimals',
    distanceDropped: 'Distance left out: it’s unclear or out of range',
    caloriesRounded: 'Calories rounded to a whole number',
    caloriesDropped: 'Calories left out: they’re unclear or out of range',
    rpeRounded: 'RPE rounded to the nearest 0.5',
    rpeDropped: 'RPE left out: it isn’t from 1 to 10, or the exercise is timed',
    cardioValuesDropped: 'Set with reps: time, distance and calories left out',
    filledDown: 'Empty date or exercise taken from the row above',
    nameChanged: 'Exercise name shortened, or changed to tell it from another',
    exerciseDeleted: 'Added to the history of an exercise that you deleted',
  },
} as const;
