import type { ChosenColumn } from '@/types/import.types';

export type KnownColumn = ChosenColumn | 'unit';

interface HeaderWords {
  /** Whole headers, folded, the surest first. */
  names: string;
  /** A part of a longer header. */
  part?: RegExp;
}

/** Columns are given out in this order, so "Service date" is a date and "Service cost" a cost. */
export const HEADER_WORDS: Record<KnownColumn, HeaderWords> = {
  date: {
    names: 'date|datum|fecha|day|tag|dia|jour|when|wann|cuando|quand',
    part: /\bdate\b|datum|fecha/,
  },
  odo: {
    names:
      'odometer|odo|mileage|tachostand|kilometerstand|km stand|laufleistung|tacho|cuentakilometros|odometro|' +
      'kilometraje|kilometrage|compteur|km|kms|kilometres|kilometers|kilometer|kilometros|miles|mi|meilen|' +
      'millas|reading|stand|lectura|releve',
    part: /odomet|mile?age|tacho|kilomet|compteur|meilen|\b(odo|kms?|miles|millas)\b/,
  },
  unit: { names: 'unit|units|distance unit|odometer unit|odo unit|einheit|unidad|unite' },
  currency: { names: 'currency|wahrung|waehrung|moneda|divisa|devise|monnaie', part: /currency|wahrung/ },
  cost: {
    names:
      'total cost|gesamtkosten|gesamtpreis|coste total|precio total|cout total|prix total|total|gesamt|summe|' +
      'cost|costs|kosten|coste|costo|cout|couts|price|preis|precio|prix|betrag|importe|montant|amount|' +
      'paid|spent|ausgaben|gasto|gastos|depense|tarif|€|£|$|eur|euro|euros|gbp|usd|chf',
    part: /kosten|preis|betrag|\b(cost[eos]?|couts?|price|precio|prix|importe|montant|amount)\b/,
  },
  workshop: {
    names:
      'workshop|werkstatt|taller|atelier|garage|shop|dealer|mechanic|handler|mechaniker|mecanico|' +
      'concesionario|concession|concessionnaire|garagiste|mecanicien|done by|performed by|serviced by|by|' +
      'vendor|where|who|wo|wer|location|ort|lugar|lieu',
    part: /workshop|werkstatt|taller|atelier|garage|dealer|mechanic|\b(shop|von|por|par)\b/,
  },
  work: {
    names:
      'work done|erledigte arbeiten|trabajos realizados|travaux effectues|work|job|jobs|task|arbeiten|arbeit|' +
      'tatigkeit|massnahme|trabajo|trabajos|tarea|travaux|travail|intervention|interventions|intervencion|' +
      'operation|operations|operacion|service|services|service type|maintenance|wartung|leistung|' +
      'mantenimiento|servicio|entretien|prestation|what|was|description|beschreibung|descripcion|concepto|' +
      'designation|libelle|item|type|typ|art|tipo|nature',
    part: /arbeit|wartung|trabajo|trava(il|ux)|entretien|mantenimiento|maintenance|\b(work|jobs?|servic(e|io))\b/,
  },
  notes: {
    names:
      'notes|note|notizen|notiz|notas|nota|comments|comment|remarks|bemerkungen|bemerkung|anmerkungen|' +
      'anmerkung|kommentar|observaciones|comentarios|comentario|remarques|remarque|commentaires|commentaire|' +
      'observations|details|description|beschreibung|descripcion',
    part: /notiz|merkung|[ck]omm?ent|observa|remar[kq]|\bnot[ae]s?\b/,
  },
};

/** As often the way since the last row as a reading, so it is the odometer only when no other column is. */
export const DISTANCE = /^(distance|distancia|strecke|distanz)\b(?! unit)/;

/** "Next service (km)" and "Cost per mile" are not what happened on the day. */
export const NOT_A_RECORD =
  /next|nachst|naechst|proxim|prochain|fallig|interval|\b(due|since|seit|desde|depuis|trip|per|pro)\b/;
