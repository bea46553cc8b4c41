import { View } from 'react-native'
import { STARTING_HEALTH } from '@/care/state'
import { Text } from '@/components/ui/Text'
import { t } from '@/i18n'
import { MiniScene } from '@/scene/MiniScene'
import { dotted } from '@/words/lists'
import { milestoneWords, stageName } from '@/words/milestones'
import type { HistoryRow } from '../history-rows'
import { OnRail } from './OnRail'

interface Props {
  row: Extract<HistoryRow, { kind: 'landmark' }>
  nickname: string
}

/** A milestone, or the plant's first day, with the plant as it was then. */
export function Landmark({
  row: { milestone, speciesId, stage },
  nickname,
}: Props) {
  const { title, line } = milestone
    ? milestoneWords(milestone)
    : {
        title: t('history:added', { nickname }),
        line: dotted(
          stageName(stage),
          t('common:healthOf', { health: STARTING_HEALTH }),
        ),
      }
  return (
    <OnRail
      emblem={
        milestone
          ? { icon: 'star', hue: 'warning' }
          : { icon: 'home', hue: 'primary' }
      }
    >
      <View
        accessible
        className="flex-row items-center gap-3 rounded-row bg-primary-tint p-2.5"
      >
        <MiniScene speciesId={speciesId} stage={stage} size={72} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="small">{line}</Text>
        </View>
      </View>
    </OnRail>
  )
}
