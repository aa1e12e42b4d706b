import type { importing as english } from '../en/importing';

export const importing: typeof english = {
  importing: {
    title: 'Importa una hoja de cálculo',
    intro:
      'Guarda tu hoja como CSV o usa una exportación de Moto Diary. Verás una vista previa antes de añadir nada, y el archivo no sale de este teléfono.',
    choose: 'Elegir archivo',
    exampleTitle: 'Por ejemplo',
    example:
      'Fecha; Km; Trabajo; Coste\n14/04/2025; 12500; Aceite y filtro; 89,90\n20/09/2025; 16800; Neumático; 210',
    exampleHint: 'Cada fila necesita una fecha y una lectura. Las columnas pueden ir en cualquier orden.',
    reading: 'Leyendo el archivo… {{percent}} %',
    fault: {
      oversized: '{{name}} ocupa más de 10 MB. Divídelo e importa las partes una a una.',
      workbook:
        '{{name}} es un libro, no un archivo CSV. Ábrelo en tu hoja de cálculo, guárdalo como CSV y elige ese archivo.',
      notText: '{{name}} no es un texto que la app pueda leer. Guarda la hoja como «CSV UTF-8».',
      empty: '{{name}} no tiene filas que importar.',
      noTable:
        'No se ha encontrado ninguna tabla en {{name}}. Las columnas deben separarse con comas, puntos y coma o tabuladores.',
      unreadable: 'No se ha podido leer el archivo. Guarda una copia en este teléfono y elígela.',
    },
    whichDate: 'Las fechas se pueden leer de varias formas. ¿Qué día es {{cell}}?',
    order: {
      dmy: 'Día primero',
      mdy: 'Mes primero',
      ymd: 'Año primero',
    },
    whichCost: 'Los costes se pueden leer de dos formas. ¿Cuánto es {{cell}}?',
    loneMark: {
      thousands: 'Miles: {{whole}}',
      decimals: 'Decimales: {{fraction}}',
    },
    otherUnit: {
      km: 'El archivo tiene lecturas en millas, pero esta moto cuenta kilómetros. No se convierte nada: cambia la unidad de la moto en Editar o convierte la columna.',
      mi: 'El archivo tiene lecturas en kilómetros, pero esta moto cuenta millas. No se convierte nada: cambia la unidad de la moto en Editar o convierte la columna.',
    },
    unread_one: '{{count, number}} fila no se puede leer',
    unread_other: '{{count, number}} filas no se pueden leer',
    unreadHint:
      'Puedes añadir el resto ahora, corregir el archivo e importarlo de nuevo. Nada se añade dos veces.',
    conflicts_one: '{{count, number}} lectura no encaja con las demás',
    conflicts_other: '{{count, number}} lecturas no encajan con las demás',
    conflictsHint:
      'Las lecturas se añaden tal cual. Puedes corregirlas en el historial o registrar un cambio de cuentakilómetros.',
    future_one: '{{count, number}} fila tiene una fecha futura. Se añade tal cual.',
    future_other: '{{count, number}} filas tienen una fecha futura. Se añaden tal cual.',
    known_one: '{{count, number}} fila ya está en el historial y se omite.',
    known_other: '{{count, number}} filas ya están en el historial y se omiten.',
    line: 'Línea {{line}}: {{text}}',
    showMore: 'Mostrar más',
    row: {
      cell: '{{column}} «{{cell}}». {{reason}}',
      empty: '«{{column}}» está vacío.',
      noColumn: 'Falta una columna que este tipo de registro necesita.',
      brokenQuotes:
        'Hay unas comillas fuera de lugar, y el texto hasta la línea {{until}} no se puede dividir en celdas.',
      extraCells:
        'Tiene más celdas que el encabezado. Pon entre comillas los textos o números que contengan el separador.',
      otherUnit: 'No está en la unidad de distancia de la moto.',
      dateAsNumber: 'Es un simple número. Da formato de fecha a la columna y guarda de nuevo.',
      currency: 'Usa un código de moneda como EUR.',
      twoCurrencies: 'La columna de moneda indica otra moneda.',
      word: 'La exportación de la app no usa esta palabra aquí.',
      noPlace: 'Un cambio de cuentakilómetros no tiene sitio para este texto.',
    },
    preview: 'Vista previa',
    fillUp: 'Repostaje, {{litres}} L',
    andMore_one: 'y {{count, number}} más',
    andMore_other: 'y {{count, number}} más',
    currency: 'Costes sin moneda',
    columns: 'Columnas',
    column: 'Columna {{number}}',
    noColumn: 'Ninguna columna',
    chooseColumn: 'Elige una columna',
    spare: 'El texto de las demás columnas va a las notas: {{columns}}',
    titles: 'Encima de la tabla, y no se importa: {{text}}',
    open: {
      columns: 'Elige las columnas de la fecha y del cuentakilómetros.',
      answer: 'Responde primero a la pregunta de arriba.',
    },
    toAdd_one: '{{count, number}} registro por añadir',
    toAdd_other: '{{count, number}} registros por añadir',
    nothingNew: 'Nada que añadir',
    leftOut_one: '{{count, number}} fila queda fuera',
    leftOut_other: '{{count, number}} filas quedan fuera',
    add: 'Añadir al historial',
    adding: 'Añadiendo…',
    added_one: '{{count, number}} registro añadido',
    added_other: '{{count, number}} registros añadidos',
  },
};
