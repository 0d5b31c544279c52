import Badge from '../../components/Badge';

export default function UnsentBadge({ isRefused }: { isRefused?: boolean }) {
  return isRefused ? (
    <Badge tone="danger" label="Envoi refusé" className="self-start" />
  ) : (
    <Badge tone="info" label="En attente d’envoi" className="self-start" />
  );
}
