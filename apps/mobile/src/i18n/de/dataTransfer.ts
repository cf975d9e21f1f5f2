import type { dataTransfer as english } from '../en/dataTransfer';
import type { Translation } from '../Translation';

export const dataTransfer: Translation<typeof english> = {
  importOrRestore: 'Importieren oder wiederherstellen',
  appsTitle: 'Aus einer anderen App',
  appsCaption:
    'Ein CSV-Export aus Strong, Hevy, FitNotes, Fitbod, Liftosaur, LiftLog oder StrongLifts. Du siehst eine Vorschau, bevor er ins Tagebuch kommt.',
  sheetTitle: 'Aus einer Tabelle',
  sheetCaption:
    'Eine CSV-Datei mit Spalten für Datum, Übung, Gewicht, Wiederholungen und eventuell Sätze.',
  backupTitle: 'Aus einer Chalkmark-Sicherung',
  backupCaption:
    'Eine JSON-Datei, die du exportiert hast. Sie ersetzt dein Tagebuch und deine Einstellungen.',
  chooseFile: 'Datei wählen',
  workoutsLabel_one: 'Training',
  workoutsLabel_other: 'Trainings',
  cardioLogsLabel_one: 'Ausdauereintrag',
  cardioLogsLabel_other: 'Ausdauereinträge',
  newExercisesLabel_one: 'Neue Übung',
  newExercisesLabel_other: 'Neue Übungen',
  answerFirst: 'Beantworte zum Importieren die Fragen oben.',
  nothingNew: 'Diese Datei enthält nichts Neues.',
  weightUnitQuestion: 'In welcher Einheit stehen die Gewichte?',
  distanceUnitQuestion: 'In welcher Einheit stehen die Strecken?',
  dateOrderQuestion: 'Welcher Tag ist {{text}}?',
  skipped: 'Wird übersprungen',
  adjusted: 'Wird angepasst',
  rowCount_one: '{{count, number}} Eintrag',
  rowCount_other: '{{count, number}} Einträge',
  lines_one: 'Zeile {{lines}}',
  lines_other: 'Zeilen {{lines}}',
  moreLines: 'Weitere Zeilen',
  import: 'Importieren',
  imported_one: '{{count, number}} Training importiert',
  imported_other: '{{count, number}} Trainings importiert',
  importedMessage:
    'Du kannst das rückgängig machen, auch in den Einstellungen, bis du dein Tagebuch änderst oder die App schließt.',
  undoImport: 'Import rückgängig machen',
  importUndone: 'Import rückgängig gemacht',
  undoFailed:
    'Der Import ließ sich nicht rückgängig machen. Gib Speicher frei und versuche es in den Einstellungen erneut.',
  restoreTitle: 'Diese Sicherung wiederherstellen?',
  restoreMessage: 'Sie ersetzt dein Tagebuch und deine Einstellungen.',
  now: 'Jetzt',
  backup: 'Sicherung',
  until: 'Bis {{day}}',
  restore: 'Wiederherstellen',
  restored: 'Sicherung wiederhergestellt',
  automaticBackups: 'Automatische Sicherungen',
  reasons: {
    daily: 'Trainingstag',
    import: 'Vor einem Import',
    restore: 'Vor einer Wiederherstellung',
    recovery: 'Vor dem Datenverlust',
  },
  noBackupsTitle: 'Keine Sicherungen vorhanden',
  noBackupsMessage: 'Die erste entsteht, kurz nachdem du ein Training einträgst.',
  backupsHelp:
    'Diese Sicherungen bleiben auf dem Handy. Exportiere ab und zu eine, falls du es verlierst.',
  recoveryTitles: {
    damaged: 'Ein Teil deines Tagebuchs ist nicht lesbar',
    empty: 'Dein Tagebuch ist leer',
  },
  recoveryMessage:
    'Chalkmark hat eine automatische Sicherung. Vor dem Wiederherstellen siehst du, was sie enthält.',
  recoveryNoBackup:
    'Es gibt keine automatische Sicherung. Falls du eine exportiert hast, fahre fort und stelle sie in den Einstellungen wieder her.',
  restoreNewest: 'Neueste Sicherung wiederherstellen',
  continueWithout: 'Ohne Wiederherstellung fortfahren',
  olderBackups: 'Ältere Sicherungen',
  diaryUnchanged: 'Dein Tagebuch ist unverändert.',
  storageFull: 'Für diese Datei reicht der Speicher nicht.',
  fileFailed:
    'Eine Datei konnte nicht gelesen oder geschrieben werden. Prüfe den freien Speicher und versuche es erneut.',
  backupErrors: {
    incomplete:
      'Diese Sicherung ist abgeschnitten oder beschädigt. Exportiere oder kopiere sie erneut.',
    foreign:
      'Diese JSON-Datei ist keine Chalkmark-Sicherung. Exportiere aus einer anderen App eine CSV-Datei.',
    newerVersion:
      'Diese Sicherung stammt aus einer neueren Version von Chalkmark. Aktualisiere die App, um sie wiederherzustellen.',
    invalidValue: 'In dieser Sicherung fehlt ein Wert oder ist ungültig: {{path}}.',
  },
};
