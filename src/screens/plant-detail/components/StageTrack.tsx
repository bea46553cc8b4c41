import { Fragment } from 'react'
import { View } from 'react-native'
import type { Plant } from '@/care/plant-care'
import { STAGES } from '@/care/vocabulary'
import { t } from '@/i18n'
import { MiniScene } from '@/scene/MiniScene'
import { stageName } from '@/words/milestones'

/** The species' five stages in a row, filled in as far as this plant has come. */
export function StageTrack({ plant }: { plant: Plant }) {
  const current = STAGES.indexOf(plant.stage)
  const percentToward = (index: number) =>
    Math.max(
      0,
      Math.min(100, (current - index + 1) * 100 + plant.stageProgress),
    )

  return (
    <View
      accessible
      role="img"
      aria-label={t('plant:stageOf', {
        number: current + 1,
        stage: stageName(plant.stage),
      })}
      className="flex-row items-center"
    >
      {STAGES.map((stage, index) => (
        <Fragment key={stage}>
          {index > 0 && (
            <View className="h-1 flex-1 bg-line">
              <View
                className="h-1 bg-primary"
                style={{ width: `${percentToward(index)}%` }}
              />
            </View>
          )}
          <View
            className={`overflow-hidden rounded-full border-2 ${index <= current ? 'border-primary' : 'border-line'}`}
          >
            <View style={{ opacity: index <= current ? 1 : 0.4 }}>
              <MiniScene
                speciesId={plant.speciesId}
                stage={stage}
                size={index === current ? 44 : 32}
              />
            </View>
          </View>
        </Fragment>
      ))}
    </View>
  )
}
