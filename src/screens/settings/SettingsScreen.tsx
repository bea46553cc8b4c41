import { ScrollView, View } from 'react-native'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { TabPage } from '@/navigation/TabPage'
import { useTabPadding } from '@/navigation/tab-space'
import { AiRow } from './components/AiRow'
import { EraseRow } from './components/EraseRow'
import { Group } from './components/Group'
import { NotificationsRow } from './components/NotificationsRow'
import { ReminderTimeRow } from './components/ReminderTimeRow'
import { SeasonsRow } from './components/SeasonsRow'
import { WeatherRow } from './components/WeatherRow'

export function SettingsScreen() {
  return (
    <TabPage>
      <ScrollView contentContainerStyle={useTabPadding()}>
        <View className="gap-5">
          <Text role="heading" variant="display" className="px-1">
            {t('settings:title')}
          </Text>
          <Group title={t('settings:reminders')}>
            <NotificationsRow />
            <ReminderTimeRow />
          </Group>
          <Group title={t('settings:care')}>
            <SeasonsRow />
          </Group>
          <Group title={t('settings:extras')}>
            <WeatherRow />
            <AiRow />
          </Group>
          <Group title={t('settings:data')}>
            <Row
              icon="lock"
              hue="primary"
              title={t('settings:privacy.title')}
              line={t('settings:privacy.line')}
            />
            <EraseRow />
          </Group>
        </View>
      </ScrollView>
    </TabPage>
  )
}
