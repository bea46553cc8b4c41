import { View } from 'react-native'
import { type SpeciesId, STAGES, type Stage } from '@/care/vocabulary'
import { t } from '@/i18n'
import { MiniScene } from '@/scene/MiniScene'
import { stageName } from '@/words/milestones'
import { Text } from '../ui/Text'
import { Tile } from '../ui/Tile'

interface Props {
  speciesId: SpeciesId
  value: Stage | null
  onChange(stage: Stage): void
}

export function StagePicker({ speciesId, value, onChange }: Props) {
  return (
    <View role="radiogroup" className="gap-2">
      {STAGES.map((stage) => (
        <Tile
          key={stage}
          label={stageName(stage)}
          hint={t(`plantForm:stageLine.${stage}`)}
          checked={stage === value}
          onPress={() => onChange(stage)}
          className="flex-row items-center gap-4 p-2 pr-6"
        >
          <MiniScene speciesId={speciesId} stage={stage} size={84} />
          <View className="flex-1">
            <Text variant="subheading">{stageName(stage)}</Text>
            <Text variant="small" color="muted">
              {t(`plantForm:stageLine.${stage}`)}
            </Text>
          </View>
        </Tile>
      ))}
    </View>
  )
}
