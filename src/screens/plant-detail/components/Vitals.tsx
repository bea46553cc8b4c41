import { View } from 'react-native'
import { stageAfter } from '@/care/growth'
import { nextMilestone } from '@/care/milestones'
import type { PlantCare } from '@/care/plant-care'
import { healthHue } from '@/components/emblems'
import { HealthBar } from '@/components/HealthBar'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { nextMilestoneText, stageName } from '@/words/milestones'
import { StageTrack } from './StageTrack'

export function Vitals({ care }: { care: PlantCare }) {
  const { health, stage, stageProgress } = care.plant
  const next = stageAfter(stage)
  const isPaused = nextMilestone(care.state, care.today).kind === 'paused'

  return (
    <Card className="gap-2.5 p-5">
      <View className="flex-row items-center justify-between">
        <Text variant="strong">{t('common:health')}</Text>
        <Text variant="heading" color={healthHue(health)}>
          {health}
        </Text>
      </View>
      <HealthBar health={health} />

      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-3">
        <Text variant="strong">{stageName(stage)}</Text>
        {next && (
          <Text variant="smallStrong" color="primary">
            {t('plant:toward', {
              progress: stageProgress,
              stage: stageName(next),
            })}
          </Text>
        )}
      </View>
      <StageTrack plant={care.plant} />
      <View className="flex-row items-center gap-1.5">
        <Icon
          name={isPaused ? 'pause-circle' : 'flag'}
          color="muted"
          size={16}
        />
        <Text variant="small" color="muted" className="flex-1">
          {isPaused ? t('plant:paused') : nextMilestoneText(care)}
        </Text>
      </View>
    </Card>
  )
}
