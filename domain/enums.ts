export const ROLES = ['manager', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const EQUIPMENT_KINDS = [
  'fridge',
  'freezer',
  'cooling_cell',
  'hot_holding',
  'fryer',
] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

export const READING_KINDS = ['storage', 'cooling', 'service'] as const;
export type ReadingKind = (typeof READING_KINDS)[number];

export const READING_STATUSES = ['ok', 'alert'] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

export const SERVICE_TYPES = ['hot', 'cold'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const COOLING_STATUSES = ['running', 'ok', 'failed'] as const;
export type CoolingStatus = (typeof COOLING_STATUSES)[number];

export const OIL_LOG_TYPES = ['check', 'change'] as const;
export type OilLogType = (typeof OIL_LOG_TYPES)[number];

export const OIL_VISUALS = ['good', 'fair', 'bad'] as const;
export type OilVisual = (typeof OIL_VISUALS)[number];

export const CLEANING_FREQUENCIES = ['daily', 'weekly', 'monthly', 'per_service'] as const;
export type CleaningFrequency = (typeof CLEANING_FREQUENCIES)[number];

export const CLEANING_STATUSES = ['done', 'not_done', 'missed'] as const;
export type CleaningStatus = (typeof CLEANING_STATUSES)[number];

export const RECEPTION_CATEGORIES = [
  'chilled',
  'frozen',
  'highly_perishable',
  'produce',
  'dry',
] as const;
export type ReceptionCategory = (typeof RECEPTION_CATEGORIES)[number];

export const RECEPTION_DECISIONS = ['accepted', 'reserve', 'refused'] as const;
export type ReceptionDecision = (typeof RECEPTION_DECISIONS)[number];

export const UPLOAD_STATES = ['pending', 'uploaded', 'failed'] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

export const ANOMALY_SOURCE_TYPES = [
  'temperature',
  'cooling',
  'oil',
  'cleaning',
  'reception',
  'manual',
] as const;
export type AnomalySourceType = (typeof ANOMALY_SOURCE_TYPES)[number];

export const ANOMALY_STATUSES = ['open', 'closed', 'withdrawn'] as const;
export type AnomalyStatus = (typeof ANOMALY_STATUSES)[number];

export const CORRECTIVE_ACTION_TYPES = [
  'discarded',
  'returned',
  'adjusted',
  'recleaned',
  'other',
] as const;
export type CorrectiveActionType = (typeof CORRECTIVE_ACTION_TYPES)[number];

/** 'transition' is a state change that is not an edit, such as closing an anomaly. */
export const AUDIT_ACTIONS = ['create', 'transition', 'edit', 'delete', 'withdraw'] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];
