import { listContactLinks } from './contactLinks';

describe('listContactLinks', () => {
  it.each([
    ['Luc, 06 12 34 56 78', ['tel:0612345678']],
    ['06.12.34.56.78 12 rue des Halles', ['tel:0612345678']],
    ['06 12 34 56 78 04 78 00 11 22', ['tel:0612345678', 'tel:0478001122']],
    ['+33 (0)6 12 34 56 78', ['tel:+33612345678']],
    ['0032 2 555 12 34', ['tel:003225551234']],
    ['Écrire à luc@morel.example.', ['mailto:luc@morel.example']],
    ['Client n° 0123456789012', []],
  ])('finds in %j the links %j', (contact, expected) => {
    expect(listContactLinks(contact).map(link => link.url)).toEqual(expected);
  });
});
