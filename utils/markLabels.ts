/** The marks of a record, on screen and in reports. */
export const MARK_LABELS = {
  edited: 'Modifié',
  late: 'Saisie différée',
  unsent: 'En attente d’envoi',
  refused: 'Envoi refusé',
};
