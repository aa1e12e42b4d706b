import type { importing as english } from '../en/importing';

export const importing: typeof english = {
  importing: {
    title: 'Importez un tableur',
    intro:
      'Enregistrez votre tableau en CSV ou prenez un export de Moto Diary. Un aperçu s’affiche avant tout ajout, et le fichier reste sur ce téléphone.',
    choose: 'Choisir un fichier',
    exampleTitle: 'Par exemple',
    example:
      'Date ; Km ; Travaux ; Coût\n14/04/2025 ; 12500 ; Vidange ; 89,90\n20/09/2025 ; 16800 ; Pneu arrière ; 210',
    exampleHint: 'Chaque ligne demande une date et un relevé. L’ordre des colonnes est libre.',
    reading: 'Lecture du fichier… {{percent}} %',
    fault: {
      oversized: '{{name}} dépasse 10 Mo. Scindez-le et importez les parties une à une.',
      workbook:
        '{{name}} est un classeur, pas un fichier CSV. Ouvrez-le dans votre tableur, enregistrez-le en CSV et choisissez ce fichier.',
      notText: '{{name}} n’est pas un texte lisible par l’app. Enregistrez le tableau en « CSV UTF-8 ».',
      empty: '{{name}} ne contient aucune ligne à importer.',
      noTable:
        'Aucun tableau trouvé dans {{name}}. Les colonnes doivent être séparées par des virgules, des points-virgules ou des tabulations.',
      unreadable:
        'Le fichier n’a pas pu être lu. Enregistrez-en une copie sur ce téléphone et choisissez-la.',
    },
    whichDate: 'Les dates se lisent de plusieurs façons. Quel jour est le {{cell}} ?',
    order: {
      dmy: 'Jour d’abord',
      mdy: 'Mois d’abord',
      ymd: 'Année d’abord',
    },
    whichCost: 'Les coûts se lisent de deux façons. Combien vaut {{cell}} ?',
    loneMark: {
      thousands: 'Milliers : {{whole}}',
      decimals: 'Décimales : {{fraction}}',
    },
    otherUnit: {
      km: 'Le fichier contient des relevés en miles, mais cette moto compte en kilomètres. Rien n’est converti : changez l’unité de la moto dans Modifier, ou convertissez la colonne.',
      mi: 'Le fichier contient des relevés en kilomètres, mais cette moto compte en miles. Rien n’est converti : changez l’unité de la moto dans Modifier, ou convertissez la colonne.',
    },
    unread_one: '{{count, number}} ligne illisible',
    unread_other: '{{count, number}} lignes illisibles',
    unreadHint:
      'Vous pouvez ajouter le reste, corriger le fichier et le réimporter. Rien n’est ajouté deux fois.',
    conflicts_one: '{{count, number}} relevé ne concorde pas avec les autres',
    conflicts_other: '{{count, number}} relevés ne concordent pas avec les autres',
    conflictsHint:
      'Les relevés sont ajoutés tels quels. Vous pourrez les corriger dans l’historique ou noter un remplacement de compteur.',
    future_one: '{{count, number}} ligne porte une date future. Elle est ajoutée telle quelle.',
    future_other: '{{count, number}} lignes portent une date future. Elles sont ajoutées telles quelles.',
    known_one: '{{count, number}} ligne figure déjà dans l’historique et sera ignorée.',
    known_other: '{{count, number}} lignes figurent déjà dans l’historique et seront ignorées.',
    line: 'Ligne {{line}} : {{text}}',
    showMore: 'Afficher la suite',
    row: {
      cell: '{{column}} « {{cell}} ». {{reason}}',
      empty: '« {{column}} » est vide.',
      noColumn: 'Il manque une colonne nécessaire à ce type d’entrée.',
      brokenQuotes:
        'Un guillemet est mal placé : le texte jusqu’à la ligne {{until}} ne peut pas être découpé en cellules.',
      extraCells:
        'Elle a plus de cellules que l’en-tête. Mettez entre guillemets les textes ou nombres qui contiennent le séparateur.',
      otherUnit: 'Ce n’est pas l’unité de distance de la moto.',
      dateAsNumber: 'C’est un simple nombre. Mettez la colonne au format date et enregistrez à nouveau.',
      currency: 'Utilisez un code de devise comme EUR.',
      twoCurrencies: 'La colonne de devise indique une autre devise.',
      word: 'L’export de l’app n’emploie pas ce mot ici.',
      noPlace: 'Un remplacement de compteur ne peut pas contenir ce texte.',
    },
    preview: 'Aperçu',
    fillUp: 'Carburant, {{litres}} L',
    andMore_one: 'et {{count, number}} autre',
    andMore_other: 'et {{count, number}} autres',
    currency: 'Coûts sans devise',
    columns: 'Colonnes',
    column: 'Colonne {{number}}',
    noColumn: 'Aucune colonne',
    chooseColumn: 'Choisir une colonne',
    spare: 'Le texte des autres colonnes va dans les notes : {{columns}}',
    titles: 'Au-dessus du tableau, non importé : {{text}}',
    open: {
      columns: 'Choisissez les colonnes de la date et du compteur.',
      answer: 'Répondez d’abord à la question ci-dessus.',
    },
    toAdd_one: '{{count, number}} entrée à ajouter',
    toAdd_other: '{{count, number}} entrées à ajouter',
    nothingNew: 'Rien à ajouter',
    leftOut_one: '{{count, number}} ligne écartée',
    leftOut_other: '{{count, number}} lignes écartées',
    add: 'Ajouter à l’historique',
    adding: 'Ajout en cours…',
    added_one: '{{count, number}} entrée ajoutée',
    added_other: '{{count, number}} entrées ajoutées',
  },
};
