import union from 'lodash/union';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Choice } from '../../components/ChoiceChips';
import { getAnomalySourceType } from '../../domain/anomalyState';
import {
  CORRECTIVE_ACTION_TYPES,
  type AnomalySourceType,
  type CorrectiveActionType,
} from '../../domain/enums';
import { CORRECTIVE_ACTION_LABELS } from '../../domain/frenchLabels';
import type { Anomaly } from '../../services/api/types';

export const CORRECTIVE_ACTION_ICONS: Record<CorrectiveActionType, LucideIcon> = {
  discarded: Trash,
  returned: Undo,
  adjusted: Wrench,
  recleaned: SprayCan,
  other: Ellipsis,
};

/** What an action applies to. A dish needs other choices than the equipment of a storage alert. */
export type ActionSubject = AnomalySourceType | 'dish';

export function getActionSubject(anomalyId: string, anomaly: Anomaly | undefined): ActionSubject {
  const sourceType = getAnomalySourceType(anomalyId);
  return sourceType === 'temperature' && anomaly?.equipmentId === null ? 'dish' : sourceType;
}

export const DEFAULT_ACTION_TYPES: Record<ActionSubject, CorrectiveActionType> = {
  temperature: 'adjusted',
  dish: 'other',
  cooling: 'discarded',
  oil: 'adjusted',
  cleaning: 'recleaned',
  reception: 'returned',
  manual: 'other',
};

type PhrasesByType = Record<CorrectiveActionType, string[]>;

const DEFAULT_PHRASES: PhrasesByType = {
  discarded: ['Lot entier jeté', 'Produits sensibles jetés'],
  returned: ['Repris par le livreur', 'Fournisseur prévenu', 'Avoir demandé'],
  adjusted: ['Réglage corrigé', 'Technicien appelé'],
  recleaned: ['Nettoyé et désinfecté', 'Consigne rappelée'],
  other: ['Produits isolés', 'Responsable prévenu'],
};

const SUBJECT_PHRASES: Record<ActionSubject, Partial<PhrasesByType>> = {
  temperature: {
    adjusted: ['Porte refermée', 'Thermostat réglé', 'Produits transférés', 'Frigoriste appelé'],
    other: ['Produits sondés à cœur', 'Plat remis en température'],
  },
  dish: { other: ['Plat remis en température', 'Plat remis au froid'], discarded: ['Plat jeté'] },
  cooling: {
    discarded: ['Préparation jetée', 'Consigne rappelée'],
    adjusted: ['Cellule réglée', 'Réparti en bacs plats'],
    other: ['Servi immédiatement', 'Recuit puis refroidi'],
  },
  oil: {
    adjusted: ['Friteuse arrêtée, huile à changer', 'Thermostat baissé'],
    discarded: ['Huile jetée', 'Fritures jetées'],
  },
  cleaning: { other: ['Reporté avant le prochain service', 'Matériel non utilisé'] },
  reception: { other: ['Mis au froid sans attendre', 'Réserve notée sur le bon'] },
  manual: { other: ['Prestataire appelé', 'Produits isolés', 'Zone condamnée'] },
};

export function listActionChoices(firstType: CorrectiveActionType): Choice<CorrectiveActionType>[] {
  return union([firstType], CORRECTIVE_ACTION_TYPES).map(type => ({
    value: type,
    label: CORRECTIVE_ACTION_LABELS[type],
    icon: CORRECTIVE_ACTION_ICONS[type],
  }));
}

export function listActionPhrases(subject: ActionSubject, type: CorrectiveActionType): string[] {
  return SUBJECT_PHRASES[subject][type] ?? DEFAULT_PHRASES[type];
}

/** Adds phrase to description as a new sentence. */
export function appendPhrase(description: string, phrase: string): string {
  const text = description.trim();
  if (text === '') {
    return phrase;
  }
  return /[.,;:!?]$/.test(text) ? `${text} ${phrase}` : `${text}. ${phrase}`;
}
