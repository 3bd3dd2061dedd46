import { DAY_CODES } from '@fuel-card/domain/opening-hours';
import { removeAccents } from '@fuel-card/domain/search-text';

type Replacement = [pattern: RegExp, replacement: string];

const DAY_SPELLINGS = [
  'lun?|lundis?|mon?|mondays?',
  'mar?|mardis?|tue?|tues|tuesdays?',
  'mer?|mercredis?|wed?|wednesdays?',
  'jeu?|jeudis?|thu?|thurs?|thursdays?',
  'ven?|vend|vendredis?|fri?|fridays?',
  'sam?|samedis?|sat|saturdays?',
  'dim?|dimanches?|sun?|sundays?',
];

const WORD_REPLACEMENTS: Replacement[] = [
  ...DAY_CODES.map((code, dayIndex): Replacement => [
    new RegExp(`\\b(?:${DAY_SPELLINGS[dayIndex] ?? ''})\\b\\.?`, 'g'),
    code,
  ]),
  [/\bweek-?ends?\b/g, 'Sa,Su'],
  [/\b(?:(?:en )?semaine|weekdays)\b/g, 'Mo-Fr'],
  [/\b(?:(?:jours? )?feries?|ph)\b/g, 'PH'],
  // A rule that names no day applies to every day.
  [/\b(?:tous les jours|tlj|every day|daily|7 ?(?:j|jours)? ?(?:\/|sur) ?7(?: ?j)?)\b ?:?/g, ''],
  [
    /\b24 ?(?:h|heures)? ?(?:\/|sur) ?(?:24|7)(?: ?[hj])?\b|\bh24\b|\bnon[- ]?stop\b/g,
    '0:00-24:00',
  ],
  [/\b(?:ouverte?s?|open|de|du|from|les?|on)\b/g, ''],
  [/\b(?:fermee?s?|closed)\b/g, 'off'],
  [/\b(?:au?|to)\b|[–—]/g, '-'],
  [/\b(?:et|and)\b|[&/]/g, ','],
  [/\bminuit\b/g, '0:00'],
  [/\bmidi\b/g, '12:00'],
];

const DAY = `(?:${DAY_CODES.join('|')}|PH)`;
const DAYS = `${DAY}(?:[-,]${DAY})*`;
const TIMES = '\\d[-\\d:,]+\\d';

const SYNTAX_REPLACEMENTS: Replacement[] = [
  [/ +/g, ' '],
  [/ ?([-,;]) ?/g, '$1'],
  [/^[-,; ]+|[-,;. ]+$/g, ''],
  // `Sa : 08:00` and `Sa,08:00` lose their separator.
  [new RegExp(`(${DAY}) ?[:,] ?(?=\\d|off)`, 'g'), '$1 '],
  [new RegExp(`(${DAY}) (?=${DAY})`, 'g'), '$1,'],
  // `24h` with no start time is the whole day.
  [/(?<=^| )24:00(?!-)/g, '00:00-24:00'],
  // `sauf dimanche` and `fermé le dimanche` become `Su off`.
  [new RegExp(`[,; ](?:sauf|except|off) (${DAYS})$`), ';$1 off'],
  // `07:00-12:00; 15:00-19:00` is typed for a midday break, not to replace the morning.
  [new RegExp(`(?<=\\d)[; ](${TIMES})(?=;|$)`, 'g'), ',$1'],
  // Nor is a rule that repeats the days of the previous rule meant to replace it.
  [new RegExp(`(?<=^|;)(${DAYS}) (${TIMES})[; ]\\1 (?=\\d)`, 'g'), '$1 $2,'],
  // A space or a dash between two rules.
  [new RegExp(`(?<=\\d|off)[- ](?=${DAYS} (?:\\d|off))`, 'g'), ','],
];

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** `6h`, `6 h 30`, `6.30` and `6:30` become `06:00` and `06:30`. */
function normalizeClockTimes(text: string): string {
  return text.replace(
    /\b(\d{1,2})(?: ?h(?:eures?)?(?: ?(\d{2})(?![:h]))?|[.:](\d{2}))\b/g,
    (_, hour: string, minutesAfterUnit?: string, minutesAfterSeparator?: string) =>
      `${hour.padStart(2, '0')}:${minutesAfterUnit ?? minutesAfterSeparator ?? '00'}`,
  );
}

/** Rewrites hours as staff type them, in French or English, in OpenStreetMap's syntax. */
export function normalizeOpeningHours(text: string): string {
  const plainText = removeAccents(text.trim())
    .toLowerCase()
    .replace(/\s*[\n|]\s*/g, ';')
    .replace(/\s+/g, ' ');
  const translatedText = normalizeClockTimes(applyReplacements(plainText, WORD_REPLACEMENTS));
  return applyReplacements(translatedText, SYNTAX_REPLACEMENTS);
}
