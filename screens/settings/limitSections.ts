import { RECEPTION_CATEGORY_LABELS } from '../../domain/frenchLabels';
import type { DEFAULT_ESTABLISHMENT_LIMITS } from '../../domain/temperature';

interface LimitField {
  name: keyof typeof DEFAULT_ESTABLISHMENT_LIMITS;
  label: string;
  bound: 'min' | 'max';
}

export const LIMIT_SECTIONS: { title: string; fields: LimitField[] }[] = [
  {
    title: 'À la livraison',
    fields: [
      { name: 'chilledMaxC', label: RECEPTION_CATEGORY_LABELS.chilled, bound: 'max' },
      { name: 'frozenMaxC', label: RECEPTION_CATEGORY_LABELS.frozen, bound: 'max' },
      {
        name: 'highlyPerishableMaxC',
        label: RECEPTION_CATEGORY_LABELS.highly_perishable,
        bound: 'max',
      },
      { name: 'produceMaxC', label: RECEPTION_CATEGORY_LABELS.produce, bound: 'max' },
    ],
  },
  {
    title: 'Au service',
    fields: [
      { name: 'hotServiceMinC', label: 'Plats chauds', bound: 'min' },
      { name: 'coldServiceMaxC', label: 'Plats froids', bound: 'max' },
    ],
  },
];
