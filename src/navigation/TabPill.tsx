import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { View } from 'react-native'
import { todosOf } from '@/care/todos'
import { Icon } from '@/components/ui/Icon'
import { Tap } from '@/components/ui/Tap'
import { Text } from '@/components/ui/Text'
import { useGardenCare } from '@/hooks/useGarden'
import { t } from '@/i18n'
import { shadows } from '@/theme/tokens'
import { PILL_HEIGHT, usePillBottom } from './tab-space'

export const TABS = [
  { route: 'index', name: 'today', icon: 'wb-sunny' },
  { route: 'garden', name: 'garden', icon: 'spa' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const

// The pill keeps its height, as the system's own tab bars do.
const LARGEST_TEXT = 1.3

interface TabProps {
  tab: (typeof TABS)[number]
  selected: boolean
  count: number
  onPress(): void
}

function Tab({ tab, selected, count, onPress }: TabProps) {
  const title = t(`common:tabs.${tab.name}`)
  const color = selected ? 'primary' : 'muted'
  return (
    <Tap
      role="tab"
      label={count > 0 ? t('common:tabs.open', { tab: title, count }) : title}
      selected={selected}
      onPress={onPress}
      className={`flex-1 items-center justify-center gap-0.5 rounded-full ${selected ? 'bg-primary-tint' : 'bg-card'}`}
    >
      <Icon name={tab.icon} color={color} size={24} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={LARGEST_TEXT}
      >
        {title}
      </Text>
      {count > 0 && (
        <View className="absolute top-0.5 left-1/2 ml-2.5 min-w-5 items-center rounded-full bg-primary px-1.5 py-0.5">
          <Text
            variant="caption"
            color="on-primary"
            maxFontSizeMultiplier={LARGEST_TEXT}
          >
            {count}
          </Text>
        </View>
      )}
    </Tap>
  )
}

export function TabPill({ state, navigateToTab }: BottomTabBarProps) {
  const bottom = usePillBottom()
  const openCount = useGardenCare().flatMap(todosOf).length
  return (
    <View
      role="tablist"
      className="absolute inset-x-8 flex-row rounded-full border border-line bg-card p-1.5"
      style={{ ...shadows.floating, bottom, height: PILL_HEIGHT }}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find((each) => each.route === route.name)
        return (
          tab && (
            <Tab
              key={route.key}
              tab={tab}
              selected={index === state.index}
              count={tab.name === 'today' ? openCount : 0}
              onPress={() => navigateToTab(route.key)}
            />
          )
        )
      })}
    </View>
  )
}
