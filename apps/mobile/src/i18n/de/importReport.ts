import type { importReport as english } from '../en/importReport';
import type { Translation } from '../Translation';

export const importReport: Translation<typeof english> = {
  sources: {
    chalkmark: 'Chalkmark',
    strong: 'Strong',
    hevy: 'Hevy',
    fitNotes: 'FitNotes',
    fitbod: 'Fitbod',
    liftosaur: 'Liftosaur',
    liftLog: 'LiftLog',
    strongLifts: 'StrongLifts',
    spreadsheet: 'Tabelle',
  },
  errors: {
    tooLarge:
      'Diese Datei ist größer als {{maxMegabytes}} MB. Prüfe, ob es die richtige ist, oder teile sie in kleinere Dateien auf.',
    notUtf8:
      'Diese Datei ist kein UTF-8-Text. Öffne sie in einer Tabellen-App, speichere sie als „CSV UTF-8“ und wähle die neue Datei.',
    emptyFile: 'Diese Datei ist leer. Exportiere sie noch einmal und wähle die neue Datei.',
    noRows:
      'Diese Datei hat Spaltennamen, aber keine Trainings darunter. Exportiere sie noch einmal.',
    unknownFormat:
      'Das sieht nicht nach einem Trainingstagebuch aus. Wähle eine CSV-Datei mit Spalten für Datum, Übung, Gewicht und Wiederholungen.',
    missingDateColumn:
      'In Zeile {{lineNumber}} fehlt die Spalte für das Datum. Nenne sie „Datum“ und versuche es noch einmal.',
    missingExerciseColumn:
      'In Zeile {{lineNumber}} fehlt die Spalte für die Übung. Nenne sie „Übung“ und versuche es noch einmal.',
    missingRepsColumn:
      'In Zeile {{lineNumber}} fehlt die Spalte für die Wiederholungen. Nenne sie „Wiederholungen“ und versuche es noch einmal.',
    unsupportedJefit:
      'JEFIT-Dateien werden nicht unterstützt. Du kannst stattdessen eine Tabelle mit Spalten für Datum, Übung, Gewicht und Wiederholungen importieren.',
    unsupportedOldStrongLifts:
      'Dieses ältere StrongLifts-Format wird nicht unterstützt. Aktualisiere StrongLifts und exportiere noch einmal.',
  },
  skipped: {
    alreadyLogged: 'Die Übung steht an diesem Tag schon in deinem Tagebuch',
    notASet: 'Eine Pause oder Notiz, kein Satz. Notizen bleiben bei ihrem Training',
    notPerformed: 'Nicht ausgeführt oder ohne Wiederholungen und Zeit',
    futureDate: 'Das Datum liegt in der Zukunft',
    invalidDate: 'Das Datum fehlt oder ist nicht lesbar',
    missingExercise: 'Die Übung hat keinen Namen',
    invalidWeight: 'Das Gewicht ist keine eindeutige Zahl von 0 bis 1000 kg',
    invalidReps: 'Die Wiederholungen sind keine ganze Zahl von 1 bis 100',
    invalidSetCount: 'Die Anzahl der Sätze ist keine ganze Zahl von 1 bis 100',
    invalidDuration:
      'Die Zeit ist unklar, unter einer Sekunde oder über 24 Stunden. Schreibe sie wie 0:30:00 oder 30 min',
    distanceWithoutDuration: 'Eine Strecke ohne Zeit',
    extraCells: 'Mehr Werte als Spalten. Setze Werte mit Komma in Anführungszeichen',
    truncatedRow:
      'Die Datei endet mitten in dieser Zeile. Exportiere sie noch einmal, um den Rest zu bekommen',
  },
  adjusted: {
    weightRounded: 'Gewicht auf 0,25 gerundet',
    weightConverted: 'Über 1000 lb, daher in kg umgerechnet',
    weightDropped: 'Übung auf Zeit: Zeit übernommen, Gewicht weggelassen',
    negativeWeight: 'Negatives Gewicht, daher als unterstützter Satz übernommen',
    weightColumnMissing: 'Keine Spalte „Gewicht“, daher als Körpergewicht übernommen',
    durationRounded: 'Zeit auf ganze Sekunden gerundet',
    distanceRounded: 'Strecke auf drei Nachkommastellen gerundet',
    distanceDropped: 'Strecke weggelassen: unklar oder außerhalb des gültigen Bereichs',
    caloriesRounded: 'Kalorien auf eine ganze Zahl gerundet',
    caloriesDropped: 'Kalorien weggelassen: unklar oder außerhalb des gültigen Bereichs',
    rpeRounded: 'RPE auf 0,5 gerundet',
    rpeDropped: 'RPE weggelassen: nicht zwischen 1 und 10 oder Übung auf Zeit',
    cardioValuesDropped: 'Satz mit Wiederholungen: Zeit, Strecke und Kalorien weggelassen',
    filledDown: 'Fehlendes Datum oder fehlende Übung aus der Zeile darüber übernommen',
    nameChanged: 'Name der Übung gekürzt oder zur Unterscheidung geändert',
    exerciseDeleted: 'Zum Verlauf einer Übung hinzugefügt, die du gelöscht hast',
  },
};
