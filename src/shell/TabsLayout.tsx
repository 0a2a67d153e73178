import { Tabs } from 'expo-router/js-tabs';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { TabBar } from '@/components/TabBar';

import { SpeechScope } from './SpeechScope';

const TABS = [
  { name: 'index', titleKey: 'home', icon: House },
  { name: 'chats', titleKey: 'chats', icon: MessageCircle },
  { name: 'words', titleKey: 'words', icon: BookOpen },
  { name: 'badges', titleKey: 'badges', icon: Award },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <SpeechScope>{children}</SpeechScope>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${titleKey}`),
            tabBarIcon: ({ color, size }) => <Icon icon={icon} color={String(color)} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
