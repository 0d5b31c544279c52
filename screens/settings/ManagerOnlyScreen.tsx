import Lock from 'lucide-react-native/icons/lock';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';

/** Replaces a manager's form when the user loses that role while it is open. */
export default function ManagerOnlyScreen({ title }: { title: string }) {
  return (
    <Screen header={<StackHeader isForm title={title} />}>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="Réservé aux responsables"
        message="Votre rôle a changé. Demandez à un responsable de faire cette modification."
      />
    </Screen>
  );
}
