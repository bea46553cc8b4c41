import { View } from 'react-native'
import { Notice } from '@/components/ui/Notice'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { useWeatherSwitch } from '@/hooks/useSky'
import { t } from '@/i18n'

export function WeatherRow() {
  const { isSetUp, isOn, isDenied, outcome, turn } = useWeatherSwitch()
  return (
    <View className="gap-3">
      <SwitchRow
        icon="cloud"
        hue="water"
        title={t('settings:weather.title')}
        line={t(isSetUp ? 'settings:weather.line' : 'settings:weather.missing')}
        value={isOn}
        // Left on by an earlier build, it can still be turned off.
        disabled={!isSetUp && !isOn}
        onChange={turn}
      />
      {isDenied && (
        <Notice
          isAlert
          icon="location-off"
          hue="warning"
          title={t('settings:weather.denied')}
          body={t('settings:weather.deniedLine')}
        />
      )}
      {outcome && outcome !== 'ok' && (
        <Notice
          isAlert
          icon="cloud-off"
          hue="warning"
          title={t(`settings:weather.${outcome}`)}
        />
      )}
    </View>
  )
}
