import { useNavigation } from '@react-navigation/native';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useIsManager } from '../../hooks/useUsers';

export default function EmptyPlan() {
  const navigation = useNavigation();
  if (!useIsManager()) {
    return (
      <EmptyState
        icon={SprayCan}
        title="Pas encore de plan de nettoyage"
        message="Demandez à votre responsable d’ajouter les premières tâches."
      />
    );
  }
  return (
    <EmptyState
      icon={SprayCan}
      title="Ajoutez votre première tâche"
      message="Partez de notre modèle : votre plan de nettoyage est prêt en une minute."
    >
      <Button label="Partir du modèle" onPress={() => navigation.navigate('CleaningTemplate')} />
      <Button
        label="Créer une tâche"
        variant="secondary"
        onPress={() => navigation.navigate('CleaningTaskForm')}
      />
    </EmptyState>
  );
}
