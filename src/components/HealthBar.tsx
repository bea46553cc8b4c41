import { t } from '@/i18n'
import { healthHue } from './emblems'
import { Bar } from './ui/Bar'

export function HealthBar({ health }: { health: number }) {
  return (
    <Bar label={t('common:health')} percent={health} hue={healthHue(health)} />
  )
}
