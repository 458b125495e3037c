// Leaves the part of Intl that Hermes has on a phone.
const HERMES_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl))
  if (!HERMES_NAMES.includes(name)) delete Intl[name];
