import Check from 'lucide-react-native/icons/check';
import PowerOff from 'lucide-react-native/icons/power-off';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { getBusinessDate } from '../../domain/businessDay';
import { evaluateOilCheck } from '../../domain/oil';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import type { OilLog } from '../../services/api/types';
import type { FryerState } from '../../services/selectors/oil';
import { formatRelativeDate } from '../../utils/dateLabels';
import { listCriteriaLabels } from '../../utils/oilLabels';
import OilMeasurement from './OilMeasurement';
import StatusLine, { type StatusLineProps } from './StatusLine';

function getDailyCheckLine(state: FryerState): StatusLineProps {
  if (state.isOutOfService) {
    return { icon: PowerOff, color: 'muted', text: 'Hors service : aucun contrôle attendu' };
  }
  if (state.isCheckDone) {
    return { icon: Check, color: 'success', text: 'Contrôle du jour fait' };
  }
  return state.isCheckExpected
    ? { icon: Clock, color: 'warning', text: 'Contrôle du jour à faire' }
    : { icon: Moon, color: 'muted', text: 'Aucun contrôle attendu aujourd’hui' };
}

/** Returns the check that explains status when the figure of shownCheck alone does not. */
function findDecidingCheck({ bath, status }: FryerState, shownCheck: OilLog): OilLog | undefined {
  const { polarPct, visual } = shownCheck;
  const figureStatus = evaluateOilCheck({ polarPct, visual: polarPct === null ? visual : null });
  return figureStatus === status
    ? undefined
    : bath.checks.filter(check => evaluateOilCheck(check) === status).at(-1);
}

/** The last measurement of the current bath and the state of today's check. */
export default function BathSummary({ state }: { state: FryerState }) {
  const timeZone = useTimeZone();
  const today = useToday();
  const shownCheck = state.lastMeasurement ?? state.bath.checks.at(-1);
  const decidingCheck = shownCheck && findDecidingCheck(state, shownCheck);
  const { startChange } = state.bath;
  const isFromToday = shownCheck && getBusinessDate(shownCheck.loggedAt, timeZone) === today;
  const dailyCheckLine = <StatusLine {...getDailyCheckLine(state)} />;

  function formatLogDate({ loggedAt }: OilLog): string {
    return formatRelativeDate(getBusinessDate(loggedAt, timeZone), today);
  }

  return (
    <View className="grow gap-2">
      {shownCheck ? (
        <OilMeasurement
          criteria={shownCheck}
          dateLabel={isFromToday ? undefined : formatLogDate(shownCheck)}
        >
          {dailyCheckLine}
        </OilMeasurement>
      ) : (
        <AppText color="muted">
          {startChange
            ? `Changée ${formatLogDate(startChange)}, pas de contrôle depuis.`
            : 'Son suivi commence au premier contrôle, à l’œil ou au testeur.'}
        </AppText>
      )}
      {decidingCheck && (
        <StatusLine
          icon={state.status === 'warning' ? Eye : TriangleAlert}
          color={state.status === 'warning' ? 'warning' : 'danger'}
          text={`Constaté ${formatLogDate(decidingCheck)} : ${listCriteriaLabels(decidingCheck).join(', ')}`}
        />
      )}
      {!shownCheck && dailyCheckLine}
    </View>
  );
}
