import DoubleTapGuard from '../../components/DoubleTapGuard';
import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import CoolingDetail from './CoolingDetail';
import CoolingEndForm from './CoolingEndForm';

/** Asks for the end, then shows the result, whichever phone ended the cycle. */
export default function CoolingEndScreen({ route }: ScreenProps<'CoolingEnd'>) {
  return (
    <RecordLoader table="coolingCycles" recordId={route.params.cycleId}>
      {cycle =>
        cycle.endAt === null ? (
          <CoolingEndForm cycle={cycle} />
        ) : (
          <>
            <CoolingDetail cycle={cycle} />
            {/* « Supprimer » appears at the position of « Terminer ». */}
            <DoubleTapGuard />
          </>
        )
      }
    </RecordLoader>
  );
}
