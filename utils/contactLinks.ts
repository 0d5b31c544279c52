export interface ContactLink {
  kind: 'phone' | 'email';
  text: string;
  url: string;
}

const EMAIL_PATTERN = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/g;
/** A French number has a fixed length, so the digits that follow it are not taken as part of it. */
const PHONE_PATTERN =
  /(?:(?:\+|\b00)33 ?(?:\(0\))?|\b0(?!0))(?:[ \u00a0.-]?\d){9}(?!\d)|(?:\+|\b00)\d(?:[ \u00a0.-]?\d){7,14}/g;

/** Finds the phone numbers and e-mail addresses in a supplier's free-text contact. */
export function listContactLinks(contact: string): ContactLink[] {
  const phoneNumbers = new Set(contact.replace(EMAIL_PATTERN, '').match(PHONE_PATTERN));
  const emailAddresses = new Set(contact.match(EMAIL_PATTERN));
  return [
    ...[...phoneNumbers].map((text): ContactLink => ({
      kind: 'phone',
      text,
      url: `tel:${text.replace(/\(0\)|[^\d+]/g, '')}`,
    })),
    ...[...emailAddresses].map((text): ContactLink => ({
      kind: 'email',
      text,
      url: `mailto:${text}`,
    })),
  ];
}
