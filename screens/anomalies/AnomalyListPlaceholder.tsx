import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

interface AnomalyListPlaceholderProps {
  isOpenList: boolean;
  isFiltered: boolean;
  onClearFilter: () => void;
}

export default function AnomalyListPlaceholder({
  isOpenList,
  isFiltered,
  onClearFilter,
}: AnomalyListPlaceholderProps) {
  const title = isOpenList ? 'Aucune anomalie ouverte' : 'Aucune anomalie clôturée';
  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="Aucun résultat"
        message={`${title} avec ce filtre.`}
      >
        <Button label="Tout afficher" variant="secondary" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return isOpenList ? (
    <EmptyState
      icon={ShieldCheck}
      tone="success"
      title={title}
      message="Un contrôle non conforme ou une tâche manquée apparaîtra ici."
    />
  ) : (
    <EmptyState
      icon={Archive}
      title={title}
      message="Les anomalies traitées restent consultables ici, avec leurs actions."
    />
  );
}
