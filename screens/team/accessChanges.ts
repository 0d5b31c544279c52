import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { Confirmation } from '../../device/dialogs';
import type { User } from '../../services/api/types';

export interface AccessChange {
  fields: Partial<Pick<User, 'role' | 'active'>>;
  icon: LucideIcon;
  label: string;
  confirmation: Confirmation;
}

export function buildRoleChange({ displayName, role }: User): AccessChange {
  if (role === 'staff') {
    return {
      fields: { role: 'manager' },
      icon: ShieldCheck,
      label: 'Nommer responsable',
      confirmation: {
        title: `Nommer ${displayName} responsable ?`,
        message:
          'Un responsable modifie les réglages, gère l’équipe, corrige toutes les saisies et clôture les anomalies.',
        confirmLabel: 'Nommer',
      },
    };
  }
  return {
    fields: { role: 'staff' },
    icon: ShieldOff,
    label: 'Retirer le rôle de responsable',
    confirmation: {
      title: `Retirer ce rôle à ${displayName} ?`,
      message:
        'Un équipier ne modifie ni les réglages ni l’équipe. Seul un responsable pourra lui rendre ce rôle.',
      confirmLabel: 'Retirer',
    },
  };
}

export function buildActivationChange(
  { displayName, active }: User,
  lastSyncLabel: string,
): AccessChange {
  if (active) {
    return {
      fields: { active: false },
      icon: UserX,
      label: 'Désactiver le compte',
      confirmation: {
        title: `Désactiver ${displayName} ?`,
        message: `Dernière synchronisation : ${lastSyncLabel}. Ses saisies non envoyées attendront une réactivation. Pensez aussi à renouveler le code d’invitation.`,
        confirmLabel: 'Désactiver',
        isDestructive: true,
      },
    };
  }
  return {
    fields: { active: true },
    icon: UserCheck,
    label: 'Réactiver le compte',
    confirmation: {
      title: `Réactiver ${displayName} ?`,
      message: 'Ce membre pourra se reconnecter et envoyer ses saisies en attente.',
      confirmLabel: 'Réactiver',
    },
  };
}
