import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '@/components/AppText/AppText';
import Icon from '@/components/Icon/Icon';
import CalendarScreen from '@/screens/CalendarScreen/CalendarScreen';
import DayScreen from '@/screens/DayScreen/DayScreen';
import LibraryScreen from '@/screens/LibraryScreen/LibraryScreen';
import SettingsScreen from '@/screens/SettingsScreen/SettingsScreen';
import { useLocale } from '@/store/hooks';
import { tokens } from '@/tokens';
import { styles } from './TabNavigator.styles';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const ICONS = { Day: 'sunny', Calendar: 'calendar', Library: 'book', Settings: 'settings' } as const;

export default function TabNavigator() {
    const { t } = useLocale();
    const insets = useSafeAreaInsets();
    return (
        <Tabs.Navigator
            screenOptions={({ route: { name } }) => ({
                title: t(`tab.${name}`),
                headerShown: false,
                tabBarAccessibilityLabel: t(`tab.${name}`),
                tabBarLabelPosition: 'below-icon',
                tabBarStyle: [styles.bar, { height: tokens.size.tabBar + insets.bottom }],
                tabBarIcon: ({ focused }) => (
                    <Icon
                        name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
                        color={focused ? 'accentText' : 'secondary'}
                    />
                ),
                // Four labels share the width, so they keep their size, as in the system's own tab bars.
                tabBarLabel: ({ focused, children }) => (
                    <AppText
                        variant='caption'
                        color={focused ? 'accentText' : 'secondary'}
                        allowFontScaling={false}
                        style={styles.label}>
                        {children}
                    </AppText>
                ),
            })}>
            <Tabs.Screen name='Day' component={DayScreen} />
            <Tabs.Screen name='Calendar' component={CalendarScreen} />
            <Tabs.Screen name='Library' component={LibraryScreen} />
            <Tabs.Screen name='Settings' component={SettingsScreen} />
        </Tabs.Navigator>
    );
}
