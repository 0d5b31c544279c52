import { RequestError } from '../services/api/RequestError';
import type { ErrorCode } from '../services/api/types';
import { StorageError, type StorageErrorKind } from '../services/storage/JsonStorage';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  INVALID_INPUT: 'Le serveur a refusé une valeur. Vérifiez la saisie.',
  UNKNOWN_REFERENCE: 'L’équipement, la tâche ou le fournisseur lié n’existe pas sur le serveur.',
  LIMITS_NOT_ORDERED: 'Le minimum doit être inférieur ou égal au maximum.',
  END_BEFORE_START: 'La fin ne peut pas précéder le début.',
  USE_BY_BEFORE_PRODUCTION: 'La DLC ne peut pas précéder la date de production.',
  WRONG_EQUIPMENT_KIND: 'Cette saisie ne correspond pas à ce type d’équipement.',
  REASON_REQUIRED: 'Indiquez un motif.',
  WEEKDAY_REQUIRED: 'Choisissez au moins un jour de la semaine.',
  INVALID_PHOTO:
    'Ce fichier est vide ou n’est pas une photo JPEG. Modifiez la saisie pour la reprendre.',
  UNKNOWN_INVITE_CODE: 'Ce code d’invitation est inconnu. Vérifiez-le auprès de votre responsable.',
  INVALID_RESET_CODE: 'Ce code est incorrect ou a expiré. Demandez-en un nouveau.',
  UNAUTHORIZED: 'Votre session a expiré. Reconnectez-vous.',
  INVALID_CREDENTIALS: 'Adresse e-mail ou mot de passe incorrect.',
  ACCOUNT_DEACTIVATED: 'Ce compte est désactivé. Contactez votre responsable.',
  WRONG_PASSWORD: 'Le mot de passe actuel est incorrect.',
  MANAGER_REQUIRED: 'Seul un responsable peut faire cette modification.',
  NOT_AUTHOR: 'Seuls son auteur et un responsable peuvent modifier cette saisie.',
  EDIT_WINDOW_EXPIRED: 'Cette saisie a plus de 24 h : seul un responsable peut la modifier.',
  OPERATION_NOT_ALLOWED: 'Cette modification n’est pas autorisée.',
  NOT_FOUND: 'Cet élément est introuvable sur le serveur.',
  EMAIL_ALREADY_USED: 'Un compte existe déjà avec cette adresse e-mail.',
  LAST_MANAGER: 'L’établissement doit garder au moins un responsable actif.',
  CORRECTIVE_ACTION_REQUIRED: 'Ajoutez une action corrective avant de clôturer.',
  PAYLOAD_TOO_LARGE: 'L’envoi dépasse la limite de 5 Mo.',
  PHOTO_TOO_LARGE: 'Cette photo dépasse la limite de 5 Mo. Modifiez la saisie pour la reprendre.',
  TOO_MANY_REQUESTS: 'Trop de tentatives. Réessayez dans une minute.',
  INTERNAL_ERROR: 'Le serveur a rencontré une erreur. Réessayez dans un instant.',
  SERVICE_UNAVAILABLE: 'Le serveur est momentanément indisponible. Réessayez dans un instant.',
};

const STORAGE_MESSAGES: Record<StorageErrorKind, string> = {
  read: 'Les données de ce téléphone n’ont pas pu être lues. Rien n’a été effacé.',
  write: 'Enregistrement impossible sur ce téléphone. Libérez de l’espace, puis réessayez.',
  missingRows:
    'L’historique de ce téléphone doit être téléchargé à nouveau, ce qui demande une connexion. Vos saisies en attente sont conservées.',
  newerVersion:
    'Ces données viennent d’une version plus récente d’Impec. Mettez l’application à jour.',
};

export function isExpectedError(error: unknown): boolean {
  return error instanceof RequestError || error instanceof StorageError;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof RequestError) {
    return error.errorCode
      ? ERROR_MESSAGES[error.errorCode]
      : 'Le serveur est injoignable. Vérifiez votre connexion, puis réessayez.';
  }
  return error instanceof StorageError
    ? STORAGE_MESSAGES[error.kind]
    : 'Une erreur inattendue est survenue. Réessayez.';
}
