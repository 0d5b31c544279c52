import type {
  AnomalySourceType,
  AnomalyStatus,
  CleaningFrequency,
  CleaningStatus,
  CoolingStatus,
  CorrectiveActionType,
  EquipmentKind,
  OilLogType,
  OilVisual,
  ReadingKind,
  ReadingStatus,
  ReceptionCategory,
  ReceptionDecision,
  Role,
  ServiceType,
} from './enums';

export const ROLE_LABELS: Record<Role, string> = { manager: 'Responsable', staff: 'Équipier' };

export const EQUIPMENT_KIND_LABELS: Record<EquipmentKind, string> = {
  fridge: 'Frigo',
  freezer: 'Congélateur',
  cooling_cell: 'Cellule de refroidissement',
  hot_holding: 'Maintien au chaud',
  fryer: 'Friteuse',
};

export const READING_KIND_LABELS: Record<ReadingKind, string> = {
  storage: 'Stockage',
  cooling: 'Refroidissement',
  service: 'Service',
};

export const READING_STATUS_LABELS: Record<ReadingStatus, string> = {
  ok: 'Conforme',
  alert: 'Alerte',
};

export const SERVICE_TYPE_LABELS: Record<ServiceType, string> = { hot: 'Chaud', cold: 'Froid' };

export const COOLING_STATUS_LABELS: Record<CoolingStatus, string> = {
  running: 'En cours',
  ok: 'Conforme',
  failed: 'Non conforme',
};

export const OIL_LOG_TYPE_LABELS: Record<OilLogType, string> = {
  check: 'Contrôle',
  change: 'Changement',
};

export const OIL_VISUAL_LABELS: Record<OilVisual, string> = {
  good: 'Bon',
  fair: 'Moyen',
  bad: 'Mauvais',
};

export const CLEANING_FREQUENCY_LABELS: Record<CleaningFrequency, string> = {
  per_service: 'Après chaque service',
  daily: 'Chaque jour',
  weekly: 'Chaque semaine',
  monthly: 'Chaque mois',
};

export const CLEANING_STATUS_LABELS: Record<CleaningStatus, string> = {
  done: 'Faite',
  not_done: 'Non faite',
  missed: 'Manquée',
};

export const RECEPTION_CATEGORY_LABELS: Record<ReceptionCategory, string> = {
  chilled: 'Réfrigéré',
  frozen: 'Surgelé',
  highly_perishable: 'Poissons et viandes hachées',
  produce: 'Fruits et légumes',
  dry: 'Sec',
};

export const RECEPTION_DECISION_LABELS: Record<ReceptionDecision, string> = {
  accepted: 'Acceptée',
  reserve: 'Acceptée sous réserve',
  refused: 'Refusée',
};

export const ANOMALY_SOURCE_LABELS: Record<AnomalySourceType, string> = {
  temperature: 'Température',
  cooling: 'Refroidissement',
  oil: 'Huile',
  cleaning: 'Nettoyage',
  reception: 'Réception',
  manual: 'Signalement',
};

export const ANOMALY_STATUS_LABELS: Record<AnomalyStatus, string> = {
  open: 'Ouverte',
  closed: 'Clôturée',
  withdrawn: 'Annulée',
};

export const CORRECTIVE_ACTION_LABELS: Record<CorrectiveActionType, string> = {
  discarded: 'Produit jeté',
  returned: 'Retour fournisseur',
  adjusted: 'Équipement réglé',
  recleaned: 'Nettoyage refait',
  other: 'Autre',
};
