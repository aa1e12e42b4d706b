import type { forms as english } from '../en/forms';

export const forms: typeof english = {
  form: {
    date: 'Date',
    cost: 'Coût',
    notes: 'Notes',
    currency: 'Devise',
    calendar: 'Calendrier',
    datePattern: 'AAAA-MM-JJ',
    restored: 'Voici votre dernière saisie, non enregistrée.',
    discard: 'Effacer',
  },
  problem: {
    required: 'Remplissez ce champ.',
    notANumber: 'Saisissez un nombre, avec des chiffres et une virgule au plus.',
    negative: 'Saisissez 0 ou plus.',
    zero: 'Saisissez plus de 0.',
    tooManyDecimals_one: '{{count}} décimale au plus.',
    tooManyDecimals_other: '{{count}} décimales au plus.',
    ambiguousOdo:
      'Est-ce {{whole}} ou {{fraction}} ? Retirez le séparateur de milliers, ou saisissez une décimale au plus.',
    ambiguousCost: '2 décimales au plus. Pour {{whole}}, retirez le séparateur de milliers.',
    tooLarge: '{{max}} au plus.',
    notWholeNumber: 'Saisissez un nombre entier de {{min}} à {{max}}.',
    tooLong: '{{max, number}} caractères au plus.',
    notADate: 'Saisissez une date comme {{example}}.',
    noSuchDay: 'Ce jour n’existe pas. Aujourd’hui s’écrit {{example}}.',
    dateOutOfRange: 'L’année doit être comprise entre {{min}} et {{max}}.',
    noServiceType: 'Choisissez au moins une intervention.',
    replacedLater: 'Cette date suit le relevé ci-dessus, qui ne vient donc pas du nouveau compteur.',
  },
  question: {
    correct: 'Corriger',
    replacesReading: 'Si vous enregistrez quand même, il remplace ce relevé.',
    saveAnyway: 'Enregistrer quand même',
    replaced: 'Le compteur a été remplacé',
    record: {
      service: 'l’entretien du {{date}}, à {{odo}}',
      fuel: 'le plein du {{date}}, à {{odo}}',
      reading: 'le relevé du {{date}}, à {{odo}}',
      replacement: 'le compteur posé le {{date}}, à {{odo}}',
    },
    belowEarlier: {
      title: 'Plus bas qu’avant',
      message: '{{odo}}, c’est moins que {{record}}.',
    },
    aboveLater: {
      title: 'Plus haut qu’un relevé ultérieur',
      message: '{{odo}}, c’est plus que {{record}}.',
    },
    bigJump: {
      title: 'Un chiffre en trop ?',
      message: '{{odo}}, c’est bien plus que {{record}}.',
    },
    futureDate: {
      title: 'Une date future',
      message: 'Le {{date}} n’est pas encore arrivé.',
    },
    duplicate: {
      title: 'Déjà noté ?',
      message: 'L’historique contient déjà la même entrée le {{date}}, au même kilométrage.',
    },
    relabelUnit: {
      title: 'Les nombres ne sont pas convertis',
      message: 'Seule l’unité change : 100 {{from}} devient 100 {{to}}.',
    },
  },
  notSaved: {
    bikeLimit: 'Non enregistré : la version gratuite accepte une moto active.',
    paidOnly: 'Non enregistré : il faut la version complète.',
    archived: 'Non enregistré : cette moto est archivée.',
    missing: 'Non enregistré : cette entrée n’est plus dans le carnet.',
    undoOutdated: 'Annulation impossible : le carnet a changé depuis.',
    tooLarge:
      'Non enregistré : le carnet a atteint sa limite de 25 Mo. Exportez puis supprimez une moto pour faire de la place.',
    writeFailed: 'Non enregistré : le stockage est plein ou ne répond pas. Libérez de l’espace et réessayez.',
    locked: 'Non enregistré : le carnet n’a pas pu être lu. Réessayez.',
  },
};
