// Takes away the parts of Intl that Hermes lacks, so that code which needs them fails here first.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
