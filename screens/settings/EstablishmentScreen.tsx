import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { formatSiret } from '../../domain/siret';
import { useEstablishment } from '../../hooks/useEstablishment';
import { useIsManager } from '../../hooks/useUsers';
import { formatTimeZone } from '../../utils/timeZoneLabels';
import EstablishmentForm from './EstablishmentForm';
import ReadOnlyBanner from './ReadOnlyBanner';
import UnsentChangeBanner from './UnsentChangeBanner';

export default function EstablishmentScreen() {
  const { id, name, address, siret, timezone } = useEstablishment();
  const isManager = useIsManager();
  if (isManager) {
    return <EstablishmentForm />;
  }
  return (
    <Screen header={<StackHeader title="Établissement" />}>
      <ReadOnlyBanner />
      <UnsentChangeBanner table="establishments" rowId={id} />
      <RowGroup>
        <DetailRow label="Nom" value={name} />
        <DetailRow label="Adresse" value={address ?? 'Non renseignée'} />
        <DetailRow label="SIRET" value={siret ? formatSiret(siret) : 'Non renseigné'} />
        <DetailRow label="Fuseau horaire" value={formatTimeZone(timezone)} />
      </RowGroup>
    </Screen>
  );
}
