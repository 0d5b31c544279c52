// Reduces Node's Intl to the part that Hermes implements on both platforms and that the app may rely on.
const HERMES_INTL_NAMES = ['getCanonicalLocales', 'Collator', 'NumberFormat'];

Object.getOwnPropertyNames(Intl)
  .filter(name => !HERMES_INTL_NAMES.includes(name))
  .forEach(name => delete Intl[name]);
delete Intl.NumberFormat.prototype.formatToParts;
