import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormDecimalField from '../../components/form/FormDecimalField';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { evaluateOilCheck } from '../../domain/oil';
import { useFryerState } from '../../hooks/oil/useFryers';
import { parseDecimalInRange } from '../../utils/decimalInput';
import RecordTimeField from '../records/RecordTimeField';
import MaintenanceField from './MaintenanceField';
import { POLAR_RANGE, VOLUME_RANGE, type OilFormProps, type OilFormValues } from './oilForm';
import OilTemperatureField from './OilTemperatureField';
import PolarField from './PolarField';
import { useOilForm } from './useOilForm';
import VisualField from './VisualField';

function isFailingCheck(values: OilFormValues): boolean {
  const polarPct = parseDecimalInRange(values.polarPct, POLAR_RANGE);
  return evaluateOilCheck({ polarPct, visual: values.visual }) === 'change_required';
}

export default function OilCheckForm(props: OilFormProps) {
  const { form, submission, subtitle, maxC } = useOilForm('check', props);
  const { control } = form;
  const isChangeSuggested = useWatch({ control, compute: isFailingCheck }) && !props.edit;
  const isChangePending = useFryerState(props.fryerId)?.status === 'change_required' && !props.edit;

  function submitCheck({ isOilChanged }: { isOilChanged: boolean }): void {
    form.setValue('isOilChanged', isOilChanged);
    submission.submitForm();
  }

  return (
    <Screen
      header={
        <StackHeader
          isForm
          title={props.edit ? 'Modifier le contrôle' : 'Contrôle de l’huile'}
          subtitle={subtitle}
        />
      }
      footer={
        <>
          <ErrorBanner message={submission.errorMessage} />
          {isChangeSuggested && (
            <Button
              label="J’ai changé l’huile"
              icon={RefreshCw}
              isDisabled={submission.isPending}
              onPress={() => submitCheck({ isOilChanged: true })}
            />
          )}
          <Button
            label={isChangeSuggested ? 'Enregistrer sans changer' : 'Enregistrer'}
            variant={isChangeSuggested ? 'secondary' : 'primary'}
            isDisabled={submission.isPending}
            onPress={() => submitCheck({ isOilChanged: false })}
          />
        </>
      }
    >
      <VisualField control={control} />
      <PolarField control={control} />
      {isChangeSuggested && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title="Cette huile doit être changée."
          message="Sinon, une anomalie sera ouverte."
        />
      )}
      {isChangePending && !isChangeSuggested && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="Cette huile reste à changer,"
          message="même si ce contrôle est bon."
        />
      )}
      <OilTemperatureField control={control} maxC={maxC} />
      {isChangeSuggested && (
        <FormDecimalField
          control={control}
          name="volumeLitres"
          label="Volume d’huile neuve"
          hint="Si vous avez changé l’huile."
          isOptional
          range={VOLUME_RANGE}
        />
      )}
      <MaintenanceField control={control} />
      <FormTextField control={control} name="comment" label="Commentaire" isOptional multiline />
      <RecordTimeField control={control} name="loggedAt" />
    </Screen>
  );
}
