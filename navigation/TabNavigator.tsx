import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Thermometer from 'lucide-react-native/icons/thermometer';
import CleaningScreen from '../screens/cleaning/CleaningScreen';
import HomeScreen from '../screens/home/HomeScreen';
import MoreScreen from '../screens/home/MoreScreen';
import OilScreen from '../screens/oil/OilScreen';
import TemperaturesScreen from '../screens/temperatures/TemperaturesScreen';
import { renderScreenLayout } from './ScreenVisibility';
import TabBar from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, TabIcon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} /> };
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Accueil', House)}
      />
      <Tabs.Screen
        name="Temperatures"
        component={TemperaturesScreen}
        options={createTabOptions('Températures', Thermometer)}
      />
      <Tabs.Screen name="Oil" component={OilScreen} options={createTabOptions('Huiles', Droplet)} />
      <Tabs.Screen
        name="Cleaning"
        component={CleaningScreen}
        options={createTabOptions('Nettoyage', SprayCan)}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions('Plus', LayoutGrid)}
      />
    </Tabs.Navigator>
  );
}
