import SummaryScreen from '../../screens/summary/SummaryScreen';
import { Stack } from '../Stack';

export const homeRoutes = <Stack.Screen name="Summary" component={SummaryScreen} />;
