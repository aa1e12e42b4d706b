import type { importing as english } from '../en/importing';

export const importing: typeof english = {
  importing: {
    title: 'Aus einer Tabelle übernehmen',
    intro:
      'Speichere deine Tabelle als CSV oder nimm einen Export aus Moto Diary. Vor dem Übernehmen siehst du eine Vorschau, und die Datei bleibt auf diesem Handy.',
    choose: 'Datei wählen',
    exampleTitle: 'Zum Beispiel',
    example:
      'Datum; km; Arbeiten; Kosten\n14.04.2025; 12500; Öl + Filter; 89,90\n20.09.2025; 16800; Hinterreifen; 210',
    exampleHint: 'Jede Zeile braucht ein Datum und einen Tachostand. Die Reihenfolge der Spalten ist egal.',
    reading: 'Datei wird gelesen … {{percent}} %',
    fault: {
      oversized: '{{name}} ist größer als 10 MB. Teile die Datei auf und importiere die Teile einzeln.',
      workbook:
        '{{name}} ist eine Arbeitsmappe, keine CSV-Datei. Öffne sie in deiner Tabellenkalkulation, speichere sie als CSV und wähle diese Datei.',
      notText: '{{name}} ist kein Text, den die App lesen kann. Speichere die Tabelle als „CSV UTF-8“.',
      empty: '{{name}} enthält keine Zeilen zum Importieren.',
      noTable:
        'In {{name}} wurde keine Tabelle gefunden. Die Spalten müssen durch Komma, Semikolon oder Tabulator getrennt sein.',
      unreadable: 'Die Datei ließ sich nicht lesen. Speichere eine Kopie auf diesem Handy und wähle sie.',
    },
    whichDate: 'Die Datumsangaben sind mehrdeutig. Welcher Tag ist {{cell}}?',
    order: {
      dmy: 'Tag zuerst',
      mdy: 'Monat zuerst',
      ymd: 'Jahr zuerst',
    },
    whichCost: 'Die Kosten sind mehrdeutig. Wie viel ist {{cell}}?',
    loneMark: {
      thousands: 'Tausender: {{whole}}',
      decimals: 'Dezimalstellen: {{fraction}}',
    },
    otherUnit: {
      km: 'Die Datei enthält Tachostände in Meilen, dieses Motorrad zählt aber Kilometer. Es wird nichts umgerechnet: Ändere die Einheit unter Bearbeiten oder rechne die Spalte um.',
      mi: 'Die Datei enthält Tachostände in Kilometern, dieses Motorrad zählt aber Meilen. Es wird nichts umgerechnet: Ändere die Einheit unter Bearbeiten oder rechne die Spalte um.',
    },
    unread_one: '{{count, number}} Zeile ist nicht lesbar',
    unread_other: '{{count, number}} Zeilen sind nicht lesbar',
    unreadHint:
      'Du kannst den Rest jetzt übernehmen, die Datei korrigieren und erneut importieren. Nichts landet doppelt in der Historie.',
    conflicts_one: '{{count, number}} Tachostand passt nicht zu den anderen',
    conflicts_other: '{{count, number}} Tachostände passen nicht zu den anderen',
    conflictsHint:
      'Die Stände werden unverändert übernommen. Du kannst sie in der Historie korrigieren oder einen Tachotausch eintragen.',
    future_one: '{{count, number}} Zeile hat ein Datum in der Zukunft. Sie wird so übernommen.',
    future_other: '{{count, number}} Zeilen haben ein Datum in der Zukunft. Sie werden so übernommen.',
    known_one: '{{count, number}} Zeile steht schon in der Historie und wird übersprungen.',
    known_other: '{{count, number}} Zeilen stehen schon in der Historie und werden übersprungen.',
    line: 'Zeile {{line}}: {{text}}',
    showMore: 'Mehr anzeigen',
    row: {
      cell: '{{column}} „{{cell}}“. {{reason}}',
      empty: '„{{column}}“ ist leer.',
      noColumn: 'Eine Spalte, die dieser Eintrag braucht, fehlt.',
      brokenQuotes:
        'Ein Anführungszeichen steht falsch, daher lässt sich der Text bis Zeile {{until}} nicht in Zellen teilen.',
      extraCells:
        'Sie hat mehr Zellen als die Kopfzeile. Setze Text oder Zahlen mit dem Trennzeichen in Anführungszeichen.',
      otherUnit: 'Das ist nicht die Einheit des Motorrads.',
      dateAsNumber: 'Das ist nur eine Zahl. Formatiere die Spalte als Datum und speichere erneut.',
      currency: 'Verwende einen Währungscode wie EUR.',
      twoCurrencies: 'Die Währungsspalte nennt eine andere Währung.',
      word: 'Der Export der App verwendet dieses Wort hier nicht.',
      noPlace: 'Ein Tachotausch hat keinen Platz für diesen Text.',
    },
    preview: 'Vorschau',
    fillUp: 'Tanken, {{litres}} L',
    andMore_one: 'und {{count, number}} weiterer Eintrag',
    andMore_other: 'und {{count, number}} weitere Einträge',
    currency: 'Kosten ohne Währung',
    columns: 'Spalten',
    column: 'Spalte {{number}}',
    noColumn: 'Keine Spalte',
    chooseColumn: 'Spalte wählen',
    spare: 'Text aus den übrigen Spalten kommt in die Notizen: {{columns}}',
    titles: 'Steht über der Tabelle und wird nicht importiert: {{text}}',
    open: {
      columns: 'Wähle die Spalten für Datum und Tachostand.',
      answer: 'Beantworte zuerst die Frage oben.',
    },
    toAdd_one: '{{count, number}} neuer Eintrag',
    toAdd_other: '{{count, number}} neue Einträge',
    nothingNew: 'Nichts zu übernehmen',
    leftOut_one: '{{count, number}} Zeile ausgelassen',
    leftOut_other: '{{count, number}} Zeilen ausgelassen',
    add: 'In die Historie übernehmen',
    adding: 'Wird übernommen …',
    added_one: '{{count, number}} Eintrag übernommen',
    added_other: '{{count, number}} Einträge übernommen',
  },
};
