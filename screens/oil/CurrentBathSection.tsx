import upperFirst from 'lodash/upperFirst';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ErrorBanner from '../../components/ErrorBanner';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { useCommand } from '../../hooks/useCommand';
import { useOutOfService } from '../../hooks/useOutOfService';
import type { FryerState } from '../../services/selectors/oil';
import { formatOilAge } from '../../utils/oilLabels';
import BathSummary from './BathSummary';
import LimitEstimateBanner from './LimitEstimateBanner';
import { getFryerBadge } from './oilAppearance';

export default function CurrentBathSection({ state }: { state: FryerState }) {
  const { isOutOfService, markOutOfService, returnToService } = useOutOfService(state.fryer.id);
  const toggle = useCommand(isOutOfService ? returnToService : markOutOfService);
  return (
    <>
      <RowGroup>
        <View className="gap-2 py-4">
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <AppText variant="strong">{upperFirst(formatOilAge(state.ageDays))}</AppText>
            <Badge {...getFryerBadge(state)} />
          </View>
          <BathSummary state={state} />
        </View>
        <SwitchRow
          label="Friteuse hors service"
          value={isOutOfService}
          onChange={() => toggle.runCommand()}
        />
      </RowGroup>
      <ErrorBanner message={toggle.errorMessage} />
      <LimitEstimateBanner state={state} subject="Estimation" />
    </>
  );
}
