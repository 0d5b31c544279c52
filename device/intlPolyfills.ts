// Hermes cannot format UTC offsets, so @date-fns/tz returns NaN without this polyfill. It relies on
// Intl.getCanonicalLocales and Intl.NumberFormat, which Hermes has; their polyfills would add 600 kB.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
// The smaller add-golden-tz.js lacks French zones such as America/Guadeloupe and Indian/Mayotte.
import '@formatjs/intl-datetimeformat/add-all-tz.js';
