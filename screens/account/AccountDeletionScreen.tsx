import Archive from 'lucide-react-native/icons/archive';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm } from 'react-hook-form';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FormPasswordField from '../../components/form/FormPasswordField';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { showToast } from '../../components/ToastHost';
import { canDeleteAccount, isLastManager } from '../../domain/team';
import { useAccountCommands } from '../../hooks/settings/useAccount';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useDevice } from '../../hooks/useServices';
import { useUnsentSummary } from '../../hooks/settings/useSyncQueue';
import { useMembers } from '../../hooks/settings/useTeam';
import { useCurrentUser } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import { ERROR_MESSAGES } from '../../utils/errorMessages';

const DELETION_CONFIRMATION = {
  title: 'Supprimer votre compte ?',
  message: 'Cette action est définitive.',
  confirmLabel: 'Supprimer',
  isDestructive: true,
};

export default function AccountDeletionScreen({ navigation }: ScreenProps<'AccountDeletion'>) {
  const user = useCurrentUser();
  const members = useMembers();
  const unsentSummary = useUnsentSummary();
  const { dialogs } = useDevice();
  const { deleteAccount } = useAccountCommands();
  const form = useForm({ defaultValues: { currentPassword: '' } });
  const submission = useFormSubmit(form, async values => {
    if (await dialogs.requestConfirmation(DELETION_CONFIRMATION)) {
      await deleteAccount(values);
      showToast('Compte supprimé');
    }
  });
  const header = <StackHeader isForm title="Supprimer mon compte" />;

  if (!canDeleteAccount(user, members)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ShieldCheck}
          title="Nommez d’abord un autre responsable"
          message={ERROR_MESSAGES.LAST_MANAGER}
        >
          <Button label="Ouvrir l’équipe" onPress={() => navigation.navigate('Team')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SubmitButton label="Supprimer définitivement" variant="danger" submission={submission} />
      }
    >
      {isLastManager(user, members) && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="Vous êtes le dernier membre."
          message="Plus personne ne pourra ouvrir les registres : exportez vos rapports d’abord."
        />
      )}
      {unsentSummary !== null && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={`${unsentSummary}.`}
          message="Ce qui n’aura pas été envoyé sera perdu."
        />
      )}
      <RowGroup>
        <ListRow
          icon={Trash}
          tone="danger"
          title="Ce qui est effacé"
          subtitle="Votre e-mail et votre mot de passe"
        />
        <ListRow
          icon={Archive}
          title="Ce qui est conservé"
          subtitle="Vos saisies, à votre nom, dans les registres"
        />
      </RowGroup>
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label="Mot de passe actuel"
        enterKeyHint="done"
      />
    </Screen>
  );
}
