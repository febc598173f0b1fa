import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar, type TabDefinition } from '@/components/navigation/FloatingTabBar';
import { useStartImport } from '@/hooks/import/useStartImport';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { ContactsScreen } from '@/screens/contacts/ContactsScreen';
import { DocumentsScreen } from '@/screens/documents/DocumentsScreen';
import { useCalendarStore } from '@/store/calendar.store';

import { ArchiveEffects } from './ArchiveEffects';
import type { ScreenProps, TabParamList } from './navigation.types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>) {
  const { t } = useTranslation();
  const startImport = useStartImport();

  const tabs: Record<keyof TabParamList, TabDefinition> = {
    Documents: {
      label: t('common.tabs.documents'),
      icon: 'documents-outline',
      activeIcon: 'documents',
      actionLabel: t('common.tabs.importFiles'),
      onAction: startImport,
    },
    Contacts: {
      label: t('common.tabs.contacts'),
      icon: 'people-outline',
      activeIcon: 'people',
      actionLabel: t('common.tabs.addContact'),
      onAction: () => navigation.navigate('ContactForm'),
    },
    Calendar: {
      label: t('common.tabs.calendar'),
      icon: 'calendar-outline',
      activeIcon: 'calendar',
      actionLabel: t('common.tabs.addDeadline'),
      onAction: () =>
        navigation.navigate('DeadlineForm', { date: useCalendarStore.getState().selectedDate }),
    },
  };

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} tabs={tabs} />}
      >
        <Tab.Screen name="Documents" component={DocumentsScreen} />
        <Tab.Screen name="Contacts" component={ContactsScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
      </Tab.Navigator>
      <ArchiveEffects />
    </>
  );
}
