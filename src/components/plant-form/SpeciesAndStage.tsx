import { useState } from 'react'
import { View } from 'react-native'
import type { SpeciesId, Stage } from '@/care/vocabulary'
import { catalog } from '@/catalog/catalog'
import { t } from '@/i18n'
import { MiniScene } from '@/scene/MiniScene'
import { shadows } from '@/theme/tokens'
import { stageName } from '@/words/milestones'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { TextBeside } from '../ui/TextBeside'
import { SpeciesPicker } from './SpeciesPicker'
import { StagePicker } from './StagePicker'

type Part = 'species' | 'stage'

interface Choice {
  speciesId: SpeciesId
  stage: Stage
}

interface Props extends Choice {
  onChange(choice: Partial<Choice>): void
}

/** The chosen species and stage. Each unfolds its picker when tapped. */
export function SpeciesAndStage({ speciesId, stage, onChange }: Props) {
  const [open, setOpen] = useState<Part | null>(null)

  function choose(choice: Partial<Choice>) {
    onChange(choice)
    setOpen(null)
  }

  function summary(part: Part, value: string, drawnAt: Stage) {
    const field = t(`plantForm:${part}`)
    return (
      <Tap
        role="button"
        label={t('plantForm:changeLabel', { field, value })}
        expanded={open === part}
        onPress={() => setOpen(open === part ? null : part)}
        className="flex-row items-center gap-3 rounded-row bg-card p-2.5 pr-5"
        style={shadows.card}
      >
        <MiniScene speciesId={speciesId} stage={drawnAt} size={56} />
        <TextBeside
          control={
            <Text variant="smallStrong" color="primary">
              {t(open === part ? 'common:close' : 'plantForm:change')}
            </Text>
          }
        >
          <Text variant="caps" color="muted">
            {field}
          </Text>
          <Text variant="strong">{value}</Text>
        </TextBeside>
      </Tap>
    )
  }

  return (
    <View className="gap-3">
      {summary('species', catalog[speciesId].name, 'mature')}
      {open === 'species' && (
        <SpeciesPicker
          value={speciesId}
          onChange={(speciesId) => choose({ speciesId })}
        />
      )}
      {summary('stage', stageName(stage), stage)}
      {open === 'stage' && (
        <StagePicker
          speciesId={speciesId}
          value={stage}
          onChange={(stage) => choose({ stage })}
        />
      )}
    </View>
  )
}
