import { useWindowDimensions, View } from 'react-native'
import { SPECIES_IDS, type SpeciesId } from '@/care/vocabulary'
import { catalog } from '@/catalog/catalog'
import { t } from '@/i18n'
import { MiniScene } from '@/scene/MiniScene'
import type { ColorName } from '@/theme/tokens'
import { Icon, type IconName } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Tile } from '../ui/Tile'

const NARROWEST_TILE = 132

function Fact({
  icon,
  color,
  text,
}: {
  icon: IconName
  color: ColorName
  text: string
}) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} color={color} size={14} />
      <Text variant="caption" color={color} className="shrink">
        {text}
      </Text>
    </View>
  )
}

interface Props {
  value: SpeciesId | null
  onChange(speciesId: SpeciesId): void
}

export function SpeciesPicker({ value, onChange }: Props) {
  const { fontScale } = useWindowDimensions()
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-3">
      {SPECIES_IDS.map((id) => {
        const { name, petSafe } = catalog[id]
        const light = t(`species:${id}.lightShort`)
        const pets = t(
          petSafe ? 'common:pets.safeShort' : 'common:pets.toxicShort',
        )
        return (
          <Tile
            key={id}
            label={name}
            hint={`${light}. ${pets}`}
            checked={id === value}
            onPress={() => onChange(id)}
            className="grow items-center gap-1 px-2 py-3"
            style={{ flexBasis: NARROWEST_TILE * fontScale }}
          >
            <MiniScene speciesId={id} stage="mature" size={112} />
            <Text variant="strong" className="grow pt-1 text-center">
              {name}
            </Text>
            <Fact icon="light-mode" color="muted" text={light} />
            <Fact
              icon="pets"
              color={petSafe ? 'primary' : 'muted'}
              text={pets}
            />
          </Tile>
        )
      })}
    </View>
  )
}
