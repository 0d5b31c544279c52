import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Banner from '../../components/Banner';
import FormDecimalField from '../../components/form/FormDecimalField';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { useFryerState } from '../../hooks/oil/useFryers';
import { useOpenOilAnomalies } from '../../hooks/oil/useOilCommands';
import RecordTimeField from '../records/RecordTimeField';
import { POLAR_RANGE, VOLUME_RANGE, type OilFormProps } from './oilForm';
import OilTemperatureField from './OilTemperatureField';
import { useOilForm } from './useOilForm';
import VisualField from './VisualField';

function formatChangeEffect(anomalyCount: number): string {
  if (anomalyCount === 0) {
    return 'L’âge de l’huile repart de zéro.';
  }
  const anomalies =
    anomalyCount === 1 ? 'de l’anomalie ouverte' : `des ${anomalyCount} anomalies ouvertes`;
  return `Ce changement devient l’action corrective ${anomalies}.`;
}

export default function OilChangeForm(props: OilFormProps) {
  const { fryerId, edit } = props;
  const { form, submission, subtitle, maxC } = useOilForm('change', props);
  const { control } = form;
  const bathChecks = useFryerState(fryerId)?.bath.checks ?? [];
  const bathAnomalies = useOpenOilAnomalies(fryerId).filter(anomaly =>
    bathChecks.some(check => check.id === anomaly.sourceId),
  );

  return (
    <Screen
      header={
        <StackHeader
          isForm
          title={edit ? 'Modifier le changement' : 'Changement d’huile'}
          subtitle={subtitle}
        />
      }
      footer={
        edit ? (
          <SubmitButton label="Enregistrer" submission={submission} />
        ) : (
          <SubmitButton label="J’ai changé l’huile" icon={RefreshCw} submission={submission} />
        )
      }
    >
      {!edit && (
        <Banner
          tone="info"
          icon={Info}
          title="Nouveau bain."
          message={formatChangeEffect(bathAnomalies.length)}
        />
      )}
      <FormDecimalField
        control={control}
        name="volumeLitres"
        label="Volume d’huile neuve"
        isOptional
        range={VOLUME_RANGE}
      />
      <RecordTimeField control={control} name="loggedAt" />
      <SectionHeader title="Ancienne huile" />
      <VisualField control={control} isOptional />
      <FormDecimalField
        control={control}
        name="polarPct"
        label="Composés polaires"
        isOptional
        range={POLAR_RANGE}
      />
      <OilTemperatureField control={control} maxC={maxC} />
      <FormTextField control={control} name="comment" label="Commentaire" isOptional multiline />
    </Screen>
  );
}
