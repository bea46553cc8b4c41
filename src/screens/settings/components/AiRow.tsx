import { SwitchRow } from '@/components/ui/SwitchRow'
import { useServices } from '@/contexts/ServicesContext'
import { useSettings } from '@/hooks/useSettings'
import { t } from '@/i18n'

export function AiRow() {
  const hasModel = useServices().aiWriter.isAvailable()
  const [settings, change] = useSettings()
  return (
    <SwitchRow
      icon="chat-bubble"
      hue="violet"
      title={t('settings:ai.title')}
      line={t(hasModel ? 'settings:ai.line' : 'settings:ai.missing')}
      value={hasModel && settings.aiOn}
      disabled={!hasModel}
      onChange={(aiOn) => change({ aiOn })}
    />
  )
}
