import upperFirst from 'lodash/upperFirst';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import type { FryerState } from '../../services/selectors/oil';
import { formatOilAge } from '../../utils/oilLabels';
import BathSummary from './BathSummary';
import LimitEstimateBanner from './LimitEstimateBanner';
import { getFryerBadge } from './oilAppearance';

export default function CurrentBathSection({ state }: { state: FryerState }) {
  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="strong">{upperFirst(formatOilAge(state.ageDays))}</AppText>
          <Badge {...getFryerBadge(state)} />
        </View>
        <BathSummary state={state} />
      </Card>
      <LimitEstimateBanner state={state} subject="Estimation" />
    </>
  );
}
