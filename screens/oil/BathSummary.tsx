import Check from 'lucide-react-native/icons/check';
import PowerOff from 'lucide-react-native/icons/power-off';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { getBusinessDate } from '../../domain/businessDay';
import { formatTime } from '../../domain/frenchFormat';
import { evaluateOilCheck } from '../../domain/oil';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import type { OilLog } from '../../services/api/types';
import type { FryerState } from '../../services/selectors/oil';
import { formatRelativeDate } from '../../utils/dateLabels';
import { listCriteriaLabels } from '../../utils/oilLabels';
import OilMeasurement from './OilMeasurement';
import StatusLine, { type StatusLineProps } from './StatusLine';

/** Returns null when the badge of the fryer, or the time of a log of today, already says it. */
function getDailyCheckLine(state: FryerState, isTodayShown: boolean): StatusLineProps | null {
  if (state.isOutOfService) {
    return state.status === 'change_required'
      ? { icon: PowerOff, color: 'muted', text: 'Hors service' }
      : null;
  }
  if (state.isCheckDone) {
    return isTodayShown ? null : { icon: Check, color: 'success', text: 'Contrôle du jour fait' };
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
  const shownLog = shownCheck ?? startChange;
  const isTodayShown = shownLog !== null && getBusinessDate(shownLog.loggedAt, timeZone) === today;
  const dailyCheckLine = getDailyCheckLine(state, isTodayShown);

  /** Formats `à 8 h 35` for a log of today, otherwise `hier` or `lundi 4 janvier`. */
  function formatLogTime({ loggedAt }: OilLog): string {
    const date = getBusinessDate(loggedAt, timeZone);
    return date === today ? `à ${formatTime(loggedAt, timeZone)}` : formatRelativeDate(date, today);
  }

  return (
    <View className="gap-2">
      {shownCheck ? (
        <OilMeasurement criteria={shownCheck} dateLabel={formatLogTime(shownCheck)} />
      ) : (
        <AppText color="muted">
          {startChange
            ? `Huile changée ${formatLogTime(startChange)}.`
            : 'Son suivi commence au premier contrôle, à l’œil ou au testeur.'}
        </AppText>
      )}
      {decidingCheck && (
        <StatusLine
          icon={state.status === 'warning' ? Eye : TriangleAlert}
          color={state.status === 'warning' ? 'warning' : 'danger'}
          text={`Constaté ${formatLogTime(decidingCheck)} : ${listCriteriaLabels(decidingCheck).join(', ')}`}
        />
      )}
      {dailyCheckLine && <StatusLine {...dailyCheckLine} />}
    </View>
  );
}
